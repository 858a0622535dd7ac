import { useTranslation } from 'react-i18next';

import { MessageBanner, SegmentedControl } from '@/components';

import type { EveSection } from '../hooks/useHolyDaySearch';

export function HolyDaySections({ isSelected, setIsSelected }: EveSection) {
  const { t } = useTranslation();

  return (
    <>
      <SegmentedControl
        label={t('parishEditor.holyDay.sections')}
        options={[
          { value: false, label: t('parishEditor.holyDay.daySection') },
          { value: true, label: t('parishEditor.holyDay.eveSection') },
        ]}
        value={isSelected}
        onChange={setIsSelected}
      />
      {isSelected && (
        <MessageBanner
          tone="info"
          icon="star"
          title={t('parishEditor.holyDay.eveTitle')}
          message={t('parishEditor.holyDay.eveMessage')}
        />
      )}
    </>
  );
}
