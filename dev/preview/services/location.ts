import type { LocationService } from '@/services/device/location';

export const browserLocationService: LocationService = {};
