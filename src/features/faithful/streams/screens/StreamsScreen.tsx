import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryList,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components';
import { formatMassStart, ParishThumbnail, useStreamsQuery } from '@/features/faithful/parishes';
import { useToday } from '@/hooks/useClock';
import { useLayout } from '@/hooks/useLayout';
import type { Stream } from '@/services/api/generated';
import { spacing } from '@/theme';

import { LiveStreamCard } from '../components/LiveStreamCard';

interface StreamItemProps {
  stream: Stream;
  hasPicture: boolean;
  isFirstScheduled: boolean;
}

function StreamItem({ stream, hasPicture, isFirstScheduled }: StreamItemProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  // A stream can outlast its schedule, so every row opens the player.
  const openPlayer = () => navigate('StreamPlayer', { parishId: stream.parishId });
  if (stream.streamLiveNow)
    return <LiveStreamCard stream={stream} hasPicture={hasPicture} onWatch={openPlayer} />;

  return (
    <View style={styles.item}>
      {isFirstScheduled && <SectionHeader title={t('parishes.streams.scheduled')} />}
      <ListGroup>
        <ListRow
          leading={<ParishThumbnail parishId={stream.parishId} photoUrl={stream.photoUrl} />}
          overline={
            stream.nextMass
              ? formatMassStart(stream.nextMass, today)
              : t('parishes.streams.noSchedule')
          }
          title={stream.parishName}
          titleVariant="cardTitle"
          subtitle={stream.town}
          onPress={openPlayer}
        />
      </ListGroup>
    </View>
  );
}

export function StreamsScreen() {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const query = useStreamsQuery();
  const firstScheduled = query.data?.find((stream) => !stream.streamLiveNow);

  return (
    <Screen>
      <ScreenHeader title={t('common.more.streams')} />
      <QueryList
        query={query}
        items={query.data}
        getKey={(stream) => stream.parishId}
        renderItem={(stream, index) => (
          <StreamItem
            stream={stream}
            hasPicture={index === 0 && !isShort}
            isFirstScheduled={stream === firstScheduled}
          />
        )}
        skeleton={<ListSkeleton thumbnailSize={60} rowCount={7} />}
        empty={{
          icon: 'video-camera',
          title: t('parishes.streams.emptyTitle'),
          message: t('parishes.streams.emptyMessage'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.sm } });
