import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { runExclusive } from '@/api/storage/run-exclusive';
import type { SessionPlatform } from './session-types';

/** A call refreshes its token while the screen is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionPlatform: SessionPlatform = {
  usesCookie: false,
  defaultServerUrl: Constants.expoConfig?.extra?.serverUrl ?? null,
  deviceStorage: AsyncStorage,
  credentialStorage: {
    getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
  },
  runExclusive,
};
