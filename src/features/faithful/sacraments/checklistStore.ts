import type { Sacrament } from '@/services/api/generated';
import { createPersistedStore } from '@/services/settings/createPersistedStore';

/** Holds documents by their text, so that a reordered list never moves a checkmark. */
export const useCheckedDocuments = createPersistedStore<Partial<Record<Sacrament, string[]>>>(
  { name: 'sacramentDocuments', version: 1 },
  () => ({}),
);

export function toggleDocument(sacramentId: Sacrament, documentName: string): void {
  const names = useCheckedDocuments.getState()[sacramentId] ?? [];
  useCheckedDocuments.setState({
    [sacramentId]: names.includes(documentName)
      ? names.filter((name) => name !== documentName)
      : [...names, documentName],
  });
}
