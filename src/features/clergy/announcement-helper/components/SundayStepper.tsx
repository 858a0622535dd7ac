import { useTranslation } from 'react-i18next';

import { DateStepper } from '@/components';

export function SundayStepper({
  sunday,
  onChange,
}: {
  sunday: string;
  onChange: (sunday: string) => void;
}) {
  const { t } = useTranslation();

  return (
    <DateStepper
      date={sunday}
      stepDayCount={7}
      previousLabel={t('clergy.announcements.previousSunday')}
      nextLabel={t('clergy.announcements.nextSunday')}
      onChange={onChange}
    />
  );
}
