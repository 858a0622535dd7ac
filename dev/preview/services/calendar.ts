import type { CalendarService } from '@/services/device/calendar';

export const browserCalendarService: CalendarService = {};
