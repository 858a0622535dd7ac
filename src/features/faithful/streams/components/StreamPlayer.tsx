import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import { motif } from '@/theme';

import { getPlayerSource, PLAYER_ERROR_MESSAGE } from '../playerSource';

const LOAD_TIMEOUT_MS = 10_000;
const MAX_HEIGHT_RATIO = 0.6;

interface StreamPlayerProps {
  streamUrl: string;
  /** Fills the screen, for a page whose own player has no full-screen button. */
  isExpanded: boolean;
  onFailure: () => void;
}

export function StreamPlayer({ streamUrl, isExpanded, onFailure }: StreamPlayerProps) {
  const { t } = useTranslation();
  const { WebView } = useDeviceServices();
  const { width, height } = useWindowDimensions();
  const source = useMemo(() => getPlayerSource(streamUrl), [streamUrl]);
  const [isReady, setIsReady] = useState(false);
  const handleTimeout = useEffectEvent(onFailure);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  const size = isExpanded
    ? styles.expanded
    : { height: Math.min((width * 9) / 16, height * MAX_HEIGHT_RATIO) };

  return (
    <View style={[styles.frame, size]}>
      <WebView
        source={source}
        title={t('parishes.streams.massStream')}
        onReady={() => setIsReady(true)}
        onError={onFailure}
        onMessage={(message) => message === PLAYER_ERROR_MESSAGE && onFailure()}
      />
      {!isReady && (
        <ActivityIndicator
          aria-label={t('parishes.streams.connecting')}
          size="large"
          color={motif.accent}
          style={[StyleSheet.absoluteFill, styles.frame]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: motif.palette.black.base },
  expanded: { flex: 1 },
});
