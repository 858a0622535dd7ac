import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
}

export interface CalendarService {
  /** Opens the system's event form. Android never reports `saved`. */
  addEvent(entry: CalendarEntry): Promise<'saved' | 'closed' | 'denied'>;
}

function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
}

export const calendarService: CalendarService = {
  async addEvent(entry) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    const { action } = await createEventInCalendarAsync({ ...entry, timeZone: 'Europe/Warsaw' });
    return action === 'saved' ? 'saved' : 'closed';
  },
};
