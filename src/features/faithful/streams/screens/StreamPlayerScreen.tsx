import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  LabeledButton,
  ListGroup,
  MissingItemScreen,
  openLink,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScroll,
  StateView,
} from '@/components';
import { SickCallRow, useParishQuery } from '@/features/faithful/parishes';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useWakeLock } from '@/hooks/useWakeLock';
import type { RootScreenProps } from '@/types/navigation';

import { StreamHeading } from '../components/StreamHeading';
import { StreamIntentions } from '../components/StreamIntentions';
import { StreamPlayer } from '../components/StreamPlayer';
import { StreamReadings } from '../components/StreamReadings';

export function StreamPlayerScreen({ route }: RootScreenProps<'StreamPlayer'>) {
  const { t } = useTranslation();
  const [playerState, setPlayerState] = useState<'inline' | 'expanded' | 'failed'>('inline');
  const query = useParishQuery(route.params.parishId);
  const parish = query.data;
  useWakeLock();
  useHardwareBack(playerState === 'expanded' ? () => setPlayerState('inline') : undefined);
  if (!parish?.streamUrl)
    return <MissingItemScreen title={t('parishes.streams.massStream')} query={query} />;

  const { streamUrl } = parish;
  const sickCallPhone = parish.sickCallPhone ?? parish.phone;
  const hasFailed = playerState === 'failed';
  const isExpanded = playerState === 'expanded';
  const browserAction = {
    icon: 'arrow-square-out',
    label: t('parishes.streams.openInBrowser'),
    onPress: () => openLink(streamUrl),
  } as const;
  const browserButton = <LabeledButton variant="outlined" size="small" {...browserAction} />;

  return (
    <Screen>
      <ScreenHeader
        title={t('parishes.schedule.stream')}
        trailing={
          !hasFailed && (
            <IconButton
              icon={isExpanded ? 'corners-in' : 'corners-out'}
              label={t(
                isExpanded ? 'parishes.streams.exitFullScreen' : 'parishes.streams.fullScreen',
              )}
              onPress={() => setPlayerState(isExpanded ? 'inline' : 'expanded')}
            />
          )
        }
      />
      {!hasFailed && (
        <StreamPlayer
          streamUrl={streamUrl}
          isExpanded={isExpanded}
          onFailure={() => setPlayerState('failed')}
        />
      )}
      {isExpanded ? (
        <ScreenFooter>{browserButton}</ScreenFooter>
      ) : (
        <ScreenScroll>
          <StreamHeading parish={parish} />
          {hasFailed ? (
            <StateView
              icon="video-camera-slash"
              title={t('parishes.streams.unavailableTitle')}
              message={t('parishes.streams.unavailableMessage')}
              action={{
                icon: 'arrow-clockwise',
                label: t('common.retry'),
                onPress: () => setPlayerState('inline'),
              }}
              secondaryAction={browserAction}
            />
          ) : (
            browserButton
          )}
          <StreamIntentions parishId={parish.id} />
          {sickCallPhone ? (
            <ListGroup>
              <SickCallRow phone={sickCallPhone} />
            </ListGroup>
          ) : null}
          <StreamReadings parishId={parish.id} />
        </ScreenScroll>
      )}
    </Screen>
  );
}
