export function createFakeNotificationService() {
  return {};
}
