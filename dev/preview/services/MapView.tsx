import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MapMarker, MapPattern } from '@/features/faithful/parishes';
import type { MapViewProps } from '@/services/device/MapView';
import { sizes } from '@/theme';
import { getBounds, toRadians } from '@/utils/geography';

const PIN_SIZE = sizes.minTouchTarget;
const MAX_LARGE_PIN_COUNT = 40;

/** Plots the pins to scale on a drawn pattern, without tiles, zoom or clusters. */
export function BrowserMapView({ pins, selectedPinId, onSelectPin }: MapViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { north, south, east, west } = getBounds(pins);
  const centre = { lat: (north + south) / 2, lng: (east + west) / 2 };
  const longitudeRatio = Math.cos(toRadians(centre.lat));
  const pointsPerDegree = Math.min(
    (width - PIN_SIZE) / ((east - west) * longitudeRatio),
    (height - 2 * PIN_SIZE) / (north - south),
  );

  return (
    <View testID="map" style={styles.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <MapPattern />
      {pins.map((pin) => {
        const isSelected = pin.id === selectedPinId;
        const position = {
          left: (width - PIN_SIZE) / 2 + (pin.lng - centre.lng) * longitudeRatio * pointsPerDegree,
          top: (height - PIN_SIZE) / 2 - (pin.lat - centre.lat) * pointsPerDegree,
          zIndex: isSelected ? 1 : 0,
        };
        return (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={pin.name}
            onPress={() => onSelectPin?.(pin.id)}
            style={[styles.pin, position]}
          >
            <MapMarker
              height={isSelected || pins.length <= MAX_LARGE_PIN_COUNT ? 42 : 22}
              isSelected={isSelected}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
