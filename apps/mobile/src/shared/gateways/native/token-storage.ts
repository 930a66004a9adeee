import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../token-storage';

const KEY = 'token';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives an uninstall, and the app lock setting does not. Without this marker,
// reinstalling the app would open the ledger unlocked.
const INSTALLATION_MARKER_KEY = 'hasSavedToken';

export const secureTokenStorage: TokenStorage = {
  async load() {
    const hasMarker = (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) !== null;
    return hasMarker ? SecureStore.getItemAsync(KEY, OPTIONS) : null;
  },
  async save(token) {
    await SecureStore.setItemAsync(KEY, token, OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
