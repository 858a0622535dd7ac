import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator } from 'zustand';
import {
  createJSONStorage,
  persist,
  type PersistOptions,
  type StateStorage,
} from 'zustand/middleware';

const hydrations: Promise<void>[] = [];

function getJsonType(value: unknown): string {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}

/** A stored field of the wrong type would crash every launch, so it takes its default. */
function mergeState<State extends object>(storedState: unknown, defaultState: State): State {
  const state = { ...defaultState, ...(storedState as Partial<State>) };
  for (const key in defaultState) {
    const defaultValue = defaultState[key];
    if (defaultValue !== null && getJsonType(state[key]) !== getJsonType(defaultValue))
      Object.assign(state, { [key]: defaultValue });
  }
  return state;
}

/** After a failed read the store holds defaults, and writing them would erase the user's data. */
function createGuardedStorage(): StateStorage {
  let hasReadFailed = false;

  return {
    getItem: (name) =>
      AsyncStorage.getItem(name).catch((error: unknown) => {
        hasReadFailed = true;
        throw error;
      }),
    setItem: async (name, value) => {
      if (hasReadFailed) throw new Error(`Store "${name}" is read-only after a failed read.`);
      await AsyncStorage.setItem(name, value);
    },
    removeItem: (name) => AsyncStorage.removeItem(name),
  };
}

/** Creates a versioned zustand store on AsyncStorage. A new `version` needs a `migrate`. */
export function createPersistedStore<State extends object>(
  options: Pick<PersistOptions<State>, 'name' | 'migrate'> & { version: number },
  createState: StateCreator<State>,
) {
  let resolveHydration: () => void;
  hydrations.push(new Promise((resolve) => (resolveHydration = resolve)));

  return create<State>()(
    persist(createState, {
      ...options,
      storage: createJSONStorage(createGuardedStorage),
      merge: mergeState,
      // zustand calls this after a failed read too, so corrupt data cannot block the launch.
      onRehydrateStorage: () => () => resolveHydration(),
    }),
  );
}

export async function waitForStoreHydration(): Promise<void> {
  await Promise.all(hydrations);
}
