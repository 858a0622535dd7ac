export type CalendarService = Record<string, never>;

export const calendarService: CalendarService = {};
