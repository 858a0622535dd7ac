export function createFakeNotificationService() {
  const service = {
    getPermission: jest.fn(async () => 'requestable'),
    requestPermission: jest.fn(async () => {
      service.getPermission.mockResolvedValue('granted');
      return 'granted';
    }),
    openSettings: jest.fn(async () => undefined),
    getToken: jest.fn(async () => 'token-1'),
    addTokenListener: jest.fn(() => jest.fn()),
    addTapListener: jest.fn(() => jest.fn()),
  };
  return service;
}
