import { useLayout } from '@/hooks/useLayout';
import { formatDate } from '@/i18n/format';

import { ArchFrame } from '../motif/ArchFrame';
import { AppText } from '../text/AppText';

export function DateBadge({ date }: { date: string }) {
  const { fontScale } = useLayout();

  return (
    <ArchFrame width={56 * Math.max(1, fontScale)} fill="accentContainer">
      <AppText variant="title">{formatDate(date, 'day')}</AppText>
      <AppText variant="badge" color="onAccentContainer">
        {formatDate(date, 'monthShort')}
      </AppText>
    </ArchFrame>
  );
}
