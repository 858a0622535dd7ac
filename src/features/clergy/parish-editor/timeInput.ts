const TIME_INPUT = /^(\d{1,2}?)(?:[.,:]?([0-5]\d))?$/;

export type TimeError = 'invalid' | 'midnight' | 'endBeforeStart' | 'duplicate';

/** Converts "7", "730", "7.30", "7,30" or "7:30" to HH:mm. A number pad has no colon. */
export function parseTimeInput(text: string): string | undefined {
  const [, hour, minute = '00'] = TIME_INPUT.exec(text.trim()) ?? [];
  const time = hour && `${hour.padStart(2, '0')}:${minute}`;
  return time && time <= '24:00' ? time : undefined;
}

export function findTimeError(text: string): TimeError | undefined {
  const time = parseTimeInput(text);
  if (!time) return 'invalid';
  // "0:00" typed on Christmas Eve would list Midnight Mass 24 hours early.
  return time === '00:00' ? 'midnight' : undefined;
}
