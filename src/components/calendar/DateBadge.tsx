import { formatDate } from '@/i18n/format';

import { ArchFrame } from '../motif/ArchFrame';
import { AppText } from '../text/AppText';

export function DateBadge({ date }: { date: string }) {
  return (
    <ArchFrame width={56} fill="accentContainer">
      <AppText variant="title" maxScale={1}>
        {formatDate(date, 'day')}
      </AppText>
      <AppText variant="badge" color="onAccentContainer" maxScale={1}>
        {formatDate(date, 'monthShort')}
      </AppText>
    </ArchFrame>
  );
}
