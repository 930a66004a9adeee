import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureTokenStorage } from './token-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});

it('loads the saved token', async () => {
  await secureTokenStorage.save('token');

  expect(await secureTokenStorage.load()).toBe('token');
});

it('ignores a token that an earlier installation left in the keychain', async () => {
  await secureTokenStorage.save('token');

  await AsyncStorage.clear();

  expect(await secureTokenStorage.load()).toBeNull();
});
