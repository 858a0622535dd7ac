import { createPersistedStore } from '@/services/settings/createPersistedStore';

const useMyParishStore = createPersistedStore<{ myParishId?: number }>(
  { name: 'myParish', version: 1 },
  () => ({}),
);

export function useMyParishId(): number | undefined {
  return useMyParishStore((state) => state.myParishId);
}

export function setMyParishId(myParishId: number): void {
  useMyParishStore.setState({ myParishId });
}
