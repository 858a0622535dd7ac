import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';

import { formatMassStart } from '../format';
import { useParishStream } from '../hooks/useStreamsQuery';
import { LiveBadge } from './LiveBadge';

export function ParishStreamCard({ parishId }: { parishId: number }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isCompact } = useLayout();
  const today = useToday();
  const stream = useParishStream(parishId);
  const nextStart = stream?.nextMass ? formatMassStart(stream.nextMass, today) : undefined;

  return (
    <ListGroup>
      <ListRow
        icon="video-camera"
        title={t('parishes.streams.massStream')}
        titleVariant="label"
        subtitle={stream?.streamLiveNow ? t('parishes.streams.inProgress') : nextStart}
        trailing={stream?.streamLiveNow && !isCompact && <LiveBadge />}
        onPress={() => navigate('StreamPlayer', { parishId })}
      />
    </ListGroup>
  );
}
