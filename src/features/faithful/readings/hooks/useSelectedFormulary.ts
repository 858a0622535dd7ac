import { create } from 'zustand';

import type { DayBundle, Formulary } from '@/services/api/generated';

const useFormularyIdsByDate = create<Record<string, string | undefined>>(() => ({}));

/** An undefined `formularyId` returns the date to its primary formulary. */
export function selectFormulary(date: string, formularyId: string | undefined): void {
  useFormularyIdsByDate.setState({ [date]: formularyId });
}

/** The user's choice for the bundle's date, or else its primary formulary, or else its first. */
export function useSelectedFormulary(bundle: DayBundle | undefined): Formulary | undefined {
  const selectedId = useFormularyIdsByDate((ids) => bundle && ids[bundle.day.date]);
  const findFormulary = (id: string | undefined) =>
    bundle?.formularies.find((formulary) => formulary.id === id);

  return (
    findFormulary(selectedId) ??
    findFormulary(bundle?.day.primaryFormularyId) ??
    bundle?.formularies[0]
  );
}
