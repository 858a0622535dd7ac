/** Records every store, so that each test starts from the initial state. */
const zustand = jest.requireActual('zustand');
const stores = [];

function createRecordedStore(createState) {
  const store = zustand.create(createState);
  stores.push(store);
  return store;
}

export const { useStore, createStore } = zustand;

export function create(createState) {
  return createState ? createRecordedStore(createState) : createRecordedStore;
}

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
