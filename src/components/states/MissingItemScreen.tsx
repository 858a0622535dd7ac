import { useTranslation } from 'react-i18next';

import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { QueryView, type QueryStateProps } from './QueryView';
import { StateView } from './StateView';

/** Replaces a detail screen while the list that holds its item is loading, failed or lacks it. */
export function MissingItemScreen({
  title,
  ...stateProps
}: QueryStateProps<unknown> & { title: string }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView {...stateProps}>
        {() => (
          <StateView
            icon="magnifying-glass"
            title={t('common.notFound.title')}
            message={t('common.notFound.message')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
