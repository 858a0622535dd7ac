import { useTranslation } from 'react-i18next';

import { MessageBanner } from '@/components';
import type { Feast } from '@/services/api/generated';
import { groupItems } from '@/utils/collections';

/** A feast with a note has a banner of its own, and the others share one. */
export function FeastBanners({ feasts }: { feasts: Feast[] }) {
  const { t } = useTranslation();
  const groups = groupItems(feasts, (feast) => feast.note ?? t('parishes.findMass.feastHint'));

  return groups.map(([message, group]) => (
    <MessageBanner
      key={message}
      tone="info"
      icon="calendar-dots"
      title={group.map((feast) => feast.name).join(' · ')}
      message={message}
    />
  ));
}
