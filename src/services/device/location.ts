export type LocationService = Record<string, never>;

export const locationService: LocationService = {};
