const actual = jest.requireActual('zustand');
const stores = [];

function createTrackedStore(initializer) {
  const store = actual.create(initializer);
  stores.push(store);
  return store;
}

/** zustand with a `create` that records each store, so that every test starts from scratch. */
export const zustand = {
  ...actual,
  create: (initializer) => (initializer ? createTrackedStore(initializer) : createTrackedStore),
};

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
