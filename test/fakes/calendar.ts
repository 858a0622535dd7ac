export function createFakeCalendarService() {
  return {};
}
