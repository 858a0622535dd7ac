import type { DayBundle, Saint } from '@/services/api/generated';
import { createPersistedStore } from '@/services/settings/createPersistedStore';

const useSaintIdsByDate = createPersistedStore<Record<string, string | undefined>>(
  { name: 'saintChoices', version: 1 },
  () => ({}),
);

/** An undefined `saintId` returns `date` to its weekday. */
export function chooseSaint(date: string, saintId: string | undefined): void {
  useSaintIdsByDate.setState({ [date]: saintId });
}

/** The optional memorial that the user chose for the bundle's date. */
export function useChosenSaint(bundle: DayBundle | undefined): Saint | undefined {
  const chosenId = useSaintIdsByDate((ids) => bundle && ids[bundle.day.date]);
  return bundle?.saints.find((saint) => saint.isOptional && saint.id === chosenId);
}

/** The chosen optional memorial, or else the saint whom the whole Church celebrates that day. */
export function useSaintOfDay(bundle: DayBundle): Saint | undefined {
  return useChosenSaint(bundle) ?? bundle.saints.find((saint) => !saint.isOptional);
}
