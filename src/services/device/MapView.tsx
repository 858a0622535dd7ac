import Mapbox, { Camera, CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, useTheme } from '@/theme';
import { getBounds, type Coordinates } from '@/utils/geography';

interface MapPin extends Coordinates {
  id: number;
  name: string;
}

type MapFailure = 'missingToken' | 'loadFailed';

export interface MapViewProps {
  /** The camera fits them, so there must be at least one. */
  pins: readonly MapPin[];
  selectedPinId?: number;
  onSelectPin?: (pinId: number) => void;
  renderFailure: (failure: MapFailure) => ReactNode;
}

const CAMERA_PADDING = {
  paddingTop: spacing.xxxl,
  paddingBottom: spacing.xxxl,
  paddingLeft: spacing.xxl,
  paddingRight: spacing.xxl,
};
const HITBOX = { width: sizes.minTouchTarget, height: sizes.minTouchTarget };
const IS_CLUSTER = ['has', 'point_count'] as const;
const IS_PIN = ['!', IS_CLUSTER] as const;

function createShape(pins: readonly MapPin[]): GeoJSON.FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: pins.map(({ id, name, lat, lng }) => ({
      type: 'Feature',
      properties: { pinId: id, name },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}

function PinLayers({ pins, selectedPinId = 0, onSelectPin }: MapViewProps) {
  const { colors } = useTheme();
  const cameraRef = useRef<Camera>(null);
  const sourceRef = useRef<ShapeSource>(null);
  const shape = useMemo(() => createShape(pins), [pins]);
  const { north, east, south, west } = getBounds(pins);
  // A new object would move the camera back after the user has panned.
  const bounds = useMemo(
    () => ({ ne: [east, north], sw: [west, south] }),
    [north, east, south, west],
  );
  const isSelected = ['==', ['get', 'pinId'], selectedPinId] as const;

  const handlePress = async ({ features: [feature] }: { features: GeoJSON.Feature[] }) => {
    if (feature?.geometry.type !== 'Point') return;
    if (!feature.properties?.cluster) return onSelectPin?.(Number(feature.properties?.pinId));
    cameraRef.current?.setCamera({
      centerCoordinate: feature.geometry.coordinates,
      zoomLevel: await sourceRef.current?.getClusterExpansionZoom(feature),
      animationDuration: 400,
    });
  };

  return (
    <>
      <Camera ref={cameraRef} bounds={bounds} padding={CAMERA_PADDING} animationDuration={0} />
      <ShapeSource
        ref={sourceRef}
        id="pins"
        shape={shape}
        cluster
        hitbox={HITBOX}
        onPress={handlePress}
      >
        <CircleLayer
          id="cluster-circles"
          filter={IS_CLUSTER}
          style={{
            circleRadius: 20,
            circleColor: colors.primary,
            circleStrokeWidth: 2,
            circleStrokeColor: colors.onPrimary,
          }}
        />
        <SymbolLayer
          id="cluster-counts"
          filter={IS_CLUSTER}
          style={{
            textField: ['get', 'point_count_abbreviated'],
            textSize: 16,
            textColor: colors.onPrimary,
            textAllowOverlap: true,
          }}
        />
        <CircleLayer
          id="pin-circles"
          filter={IS_PIN}
          style={{
            circleRadius: ['case', isSelected, 15, 10],
            circleColor: colors.accent,
            circleStrokeWidth: 3,
            circleStrokeColor: colors.textPrimary,
          }}
        />
        <SymbolLayer
          id="pin-names"
          filter={IS_PIN}
          minZoomLevel={11}
          style={{
            textField: ['get', 'name'],
            textSize: 14,
            textAnchor: 'top',
            textOffset: [0, 1.4],
            textColor: colors.textPrimary,
            textHaloColor: colors.surface,
            textHaloWidth: 1.5,
          }}
        />
      </ShapeSource>
    </>
  );
}

export function NativeMapView(props: MapViewProps) {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  const { scheme } = useTheme();
  const [status, setStatus] = useState<'starting' | 'loading' | 'loaded' | 'failed'>('starting');

  useEffect(() => {
    if (!accessToken) return;
    // Android needs the token before the telemetry call.
    Mapbox.setAccessToken(accessToken)
      .then(() => {
        Mapbox.setTelemetryEnabled(false);
        setStatus('loading');
      })
      .catch(() => setStatus('failed'));
  }, [accessToken]);

  if (!accessToken) return props.renderFailure('missingToken');
  if (status === 'failed') return props.renderFailure('loadFailed');
  if (status === 'starting') return null;

  return (
    <Mapbox.MapView
      testID="map"
      style={styles.map}
      styleURL={scheme === 'dark' ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street}
      scaleBarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onDidFinishLoadingStyle={() => setStatus('loaded')}
      // The event also reports a single missing tile, which must not hide a loaded map.
      onMapLoadingError={() => setStatus((current) => (current === 'loaded' ? current : 'failed'))}
    >
      <PinLayers {...props} />
    </Mapbox.MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
