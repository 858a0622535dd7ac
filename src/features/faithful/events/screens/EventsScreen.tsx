import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, Screen, ScreenHeader, SegmentedControl } from '@/components';
import { EventType } from '@/services/api/generated';

import { EventListView } from '../components/EventListView';
import { EventMonthView } from '../components/EventMonthView';

const VIEW_MODES = ['list', 'calendar'] as const;

export function EventsScreen() {
  const { t } = useTranslation();
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('list');
  const [type, setType] = useState<EventType | null>(null);
  const EventView = viewMode === 'list' ? EventListView : EventMonthView;

  const controls = (
    <>
      <SegmentedControl
        label={t('news.events.view')}
        options={VIEW_MODES.map((value) => ({ value, label: t(`news.events.${value}`) }))}
        value={viewMode}
        onChange={setViewMode}
      />
      <FilterChips
        label={t('news.events.type')}
        options={[null, ...Object.values(EventType)].map((value) => ({
          value,
          label: t(`news.events.types.${value ?? 'all'}`),
        }))}
        value={type}
        onChange={setType}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('common.more.events')} />
      <EventView controls={controls} isIncluded={(event) => !type || event.type === type} />
    </Screen>
  );
}
