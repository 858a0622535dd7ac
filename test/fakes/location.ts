export function createFakeLocationService() {
  return {
    requestPermission: jest.fn(async () => undefined),
    getPosition: jest.fn(async () => ({ position: { lat: 50.45, lng: 23.42 } })),
  };
}
