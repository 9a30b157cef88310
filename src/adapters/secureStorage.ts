import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStorage } from '../ports/storage';

export function createSecureStorage(): KeyValueStorage {
  return { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
}
