import { setItemAsync } from 'expo-secure-store';

import { nativeTokenStorage } from '../nativeTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => nativeTokenStorage.writeToken('token'));

it('reads the stored token', async () => {
  expect(await nativeTokenStorage.readToken()).toBe('token');
});

it('deletes the token', async () => {
  await nativeTokenStorage.deleteToken();

  expect(await nativeTokenStorage.readToken()).toBeNull();
});

it('keeps the token readable while the phone is locked', () => {
  expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'afterFirstUnlock' });
});
