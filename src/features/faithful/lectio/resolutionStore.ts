import { createPersistedStore } from '@/services/settings/createPersistedStore';

export const MAX_RESOLUTION_LENGTH = 280;

export const useResolutionsByDate = createPersistedStore<Record<string, string>>(
  { name: 'lectioNotes', version: 1 },
  () => ({}),
);

export function useResolution(date: string): string {
  return useResolutionsByDate((resolutions) => resolutions[date] ?? '');
}

/** Updates the store at once, and rejects when the write to the device fails. */
export async function saveResolution(date: string, text: string): Promise<void> {
  await useResolutionsByDate.setState({ [date]: text });
}

/** Returns the non-blank resolutions, the newest first. */
export function listResolutions(resolutionsByDate: Record<string, string>) {
  return Object.entries(resolutionsByDate)
    .map(([date, text]) => ({ date, text: text.trim() }))
    .filter(({ text }) => text !== '')
    .sort((first, second) => (first.date < second.date ? 1 : -1));
}
