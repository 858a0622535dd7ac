export function createFakeCalendarService() {
  return { addEvent: jest.fn(async () => 'saved') };
}
