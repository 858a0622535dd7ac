import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

const hydrations: Promise<void>[] = [];

/** Creates a versioned zustand store on AsyncStorage. A new `version` needs a `migrate`. */
export function createPersistedStore<State>(
  options: Pick<PersistOptions<State>, 'name' | 'migrate'> & { version: number },
  createState: StateCreator<State>,
) {
  let resolveHydration: () => void;
  hydrations.push(new Promise((resolve) => (resolveHydration = resolve)));

  return create<State>()(
    persist(createState, {
      ...options,
      storage: createJSONStorage(() => AsyncStorage),
      // zustand calls this after a failed read too, so corrupt data cannot block the launch.
      onRehydrateStorage: () => () => resolveHydration(),
    }),
  );
}

export async function waitForStoreHydration(): Promise<void> {
  await Promise.all(hydrations);
}
