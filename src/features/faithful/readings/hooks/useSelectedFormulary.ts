import { create } from 'zustand';

import { useChosenSaint } from '@/features/faithful/saint';
import type { DayBundle, Formulary } from '@/services/api/generated';

import { applyMemorial } from '../formularies';
import { findTimedFormulary } from '../massReadings';

const useFormularyIdsByDate = create<Record<string, string | undefined>>(() => ({}));

export function selectFormulary(date: string, formularyId: string): void {
  useFormularyIdsByDate.setState({ [date]: formularyId });
}

/** The user's choice for the bundle's date, or else the one for `massTime`, or else the primary. */
export function useSelectedFormulary(
  bundle: DayBundle | undefined,
  massTime?: string,
): Formulary | undefined {
  const selectedId = useFormularyIdsByDate((ids) => bundle && ids[bundle.day.date]);
  const chosenSaint = useChosenSaint(bundle);
  if (!bundle) return undefined;

  const findFormulary = (id: string | undefined) =>
    bundle.formularies.find((formulary) => formulary.id === id);
  const formulary =
    findFormulary(selectedId) ??
    (massTime ? findTimedFormulary(bundle, massTime) : undefined) ??
    findFormulary(bundle.day.primaryFormularyId) ??
    bundle.formularies[0];
  const isWeekdayFormulary = formulary?.celebrationName === bundle.day.name;
  return chosenSaint && isWeekdayFormulary
    ? applyMemorial(formulary, chosenSaint, bundle)
    : formulary;
}
