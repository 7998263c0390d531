import * as SecureStore from 'expo-secure-store';

import type { AuthStorage } from '../storage';

// The background location task reads the session while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore accepts only letters, digits, `.`, `-` and `_`; Firebase's keys contain `:` and `[`. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

export const secureAuthStorage: AuthStorage = {
  getItem: (key) => SecureStore.getItemAsync(encodeKey(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(encodeKey(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(encodeKey(key), OPTIONS),
};
