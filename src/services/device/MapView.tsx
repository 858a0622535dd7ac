export type MapViewProps = Record<string, never>;

export function NativeMapView(_props: MapViewProps) {
  return null;
}
