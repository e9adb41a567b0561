import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createPersistedStore } from '../createPersistedStore';
import { useSnackbarStore } from '../snackbarStore';

async function loadCounterStore(name = 'counter') {
  const store = createPersistedStore({
    name,
    version: 1,
    schema: z.object({ count: z.number() }),
    initialState: { count: 0 },
  });
  await store.persist.rehydrate();
  return store;
}

it('loads the state that an earlier launch stored', async () => {
  (await loadCounterStore()).setState({ count: 3 });

  expect((await loadCounterStore()).getState()).toEqual({ count: 3 });
});

it.each([
  ['truncated JSON', '{"state":{"cou'],
  ['another shape', '{"state":{"count":"three"},"version":1}'],
])('starts from the initial state when the entry holds %s', async (_description, entry) => {
  await AsyncStorage.setItem('limni.counter', entry);

  expect((await loadCounterStore()).getState()).toEqual({ count: 0 });
});

it('leaves other stores intact when one entry is corrupt', async () => {
  (await loadCounterStore('intact')).setState({ count: 3 });
  await AsyncStorage.setItem('limni.corrupt', '{');

  await loadCounterStore('corrupt');

  expect((await loadCounterStore('intact')).getState()).toEqual({ count: 3 });
});

it('tells the user when a write fails', async () => {
  const store = await loadCounterStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await store.setState({ count: 3 });

  expect(useSnackbarStore.getState().snackbar.message).toMatch('Couldn’t save on this phone');
});
