import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, ScreenScroll, StateView } from '@/components';

/** Shows a query's loading or error `fallback`, and without one that the parish does not exist. */
export function ParishFallbackScreen({ title, fallback }: { title: string; fallback: ReactNode }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll>
        {fallback ?? (
          <StateView
            icon="church"
            title={t('common.notFound.title')}
            message={t('common.notFound.message')}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
