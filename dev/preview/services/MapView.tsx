import type { MapViewProps } from '@/services/device/MapView';

export function BrowserMapView(_props: MapViewProps) {
  return null;
}
