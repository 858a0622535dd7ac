import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPersistedStore, waitForStoreHydration } from './createPersistedStore';

async function restoreState(storedText) {
  await AsyncStorage.setItem('subject', storedText);
  const store = createPersistedStore({ name: 'subject', version: 1 }, () => ({
    ids: [],
    scale: 1,
  }));
  await waitForStoreHydration();
  return store.getState();
}

test('a field of the wrong type takes its default, and the others are kept', async () => {
  expect(await restoreState('{"version":1,"state":{"ids":null,"scale":2}}')).toEqual({
    ids: [],
    scale: 2,
  });
});

test('invalid JSON gives the default state', async () => {
  expect(await restoreState('{"vers')).toEqual({ ids: [], scale: 1 });
});

test('a write after a failed read is refused, which keeps the stored data', async () => {
  await AsyncStorage.setItem('subject', 'stored notes');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('The database is locked.'));
  const store = createPersistedStore({ name: 'subject', version: 1 }, () => ({ scale: 1 }));
  await waitForStoreHydration();

  await expect(store.setState({ scale: 2 })).rejects.toThrow('read-only');

  expect(await AsyncStorage.getItem('subject')).toBe('stored notes');
});
