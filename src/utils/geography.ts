export interface Coordinates {
  lat: number;
  lng: number;
}

interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

const EARTH_RADIUS_KM = 6371;
// About 400 m, so that the bounds of a single point show its neighbourhood.
const BOUNDS_MARGIN_DEGREES = 0.004;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance. */
export function getDistanceKm(start: Coordinates, end: Coordinates): number {
  const haversine =
    Math.sin(toRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(toRadians(start.lat)) *
      Math.cos(toRadians(end.lat)) *
      Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** `points` must not be empty. */
export function getBounds(points: readonly Coordinates[]): Bounds {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  return {
    north: Math.max(...latitudes) + BOUNDS_MARGIN_DEGREES,
    south: Math.min(...latitudes) - BOUNDS_MARGIN_DEGREES,
    east: Math.max(...longitudes) + BOUNDS_MARGIN_DEGREES,
    west: Math.min(...longitudes) - BOUNDS_MARGIN_DEGREES,
  };
}
