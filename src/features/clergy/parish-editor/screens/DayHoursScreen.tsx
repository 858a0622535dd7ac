import { useTranslation } from 'react-i18next';

import { CachedBanner, Screen, ScreenHeader, ScreenScroll } from '@/components';
import { combineQueries } from '@/features/faithful/parishes';
import { useRouteDate } from '@/hooks/useRouteDate';
import { getDayHours } from '@/services/api/generated';
import { usePrivateQuery } from '@/services/session/privateRequests';
import type { ClergyScreenProps } from '@/types/routes/clergy';

import { DayHoursForm } from '../components/DayHoursForm';
import { PARISH_EDITOR_KEY, useEditableParishQuery } from '../hooks/useEditableParish';
import { useEditorContent } from '../hooks/useEditorContent';

export function DayHoursScreen({ route }: ClergyScreenProps<'DayHours'>) {
  const { t } = useTranslation();
  const { parishId } = route.params;
  const date = useRouteDate(route.params.date);
  const parishQuery = useEditableParishQuery(parishId);
  const dayQuery = usePrivateQuery([PARISH_EDITOR_KEY, parishId, 'hours', date], (options) =>
    getDayHours(parishId, date, options),
  );
  const [parish, day] = [parishQuery.data?.parish, dayQuery.data];
  const query = combineQueries([parishQuery, dayQuery], parish && day && { parish, day });
  const { data: formProps, fallback } = useEditorContent({ query });

  return (
    <Screen>
      <ScreenHeader title={t('parishEditor.hours.title')} />
      {formProps ? (
        <DayHoursForm key={date} banner={<CachedBanner query={query} />} {...formProps} />
      ) : (
        <ScreenScroll>{fallback}</ScreenScroll>
      )}
    </Screen>
  );
}
