import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendarService } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

test.each([
  { version: '17.0', granted: false, action: 'saved', expected: 'saved' },
  { version: '17.0', granted: false, action: 'canceled', expected: 'closed' },
  { version: '16.4', granted: true, action: 'saved', expected: 'saved' },
  { version: '16.4', granted: false, action: 'saved', expected: 'denied' },
])(
  'iOS $version with granted=$granted and action=$action gives $expected',
  async ({ version, granted, action, expected }) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    requestCalendarPermissionsAsync.mockResolvedValue({ granted });
    createEventInCalendarAsync.mockResolvedValue({ action });

    expect(await calendarService.addEvent({ title: 'Rekolekcje' })).toBe(expected);
  },
);

test('Android opens the form without a permission, and reports it closed', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  createEventInCalendarAsync.mockResolvedValue({ action: 'done' });

  const result = await calendarService.addEvent({ title: 'Rekolekcje' });
  platform.restore();

  expect(result).toBe('closed');
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});
