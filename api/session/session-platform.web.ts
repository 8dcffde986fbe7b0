import AsyncStorage from '@react-native-async-storage/async-storage';
import { runExclusive } from '@/api/storage/run-exclusive';
import type { SessionPlatform } from './session-types';

export const sessionPlatform: SessionPlatform = {
  usesCookie: true,
  defaultServerUrl: window.location.origin,
  deviceStorage: AsyncStorage,
  // Scripts never see the refresh token, so this holds only the flag for a pending sign-out.
  credentialStorage: AsyncStorage,
  runExclusive,
  watchStorageKey(key, onChange) {
    window.addEventListener('storage', (event) => {
      // `event.key` is null when the whole storage was cleared.
      if (event.key === key || event.key === null) onChange();
    });
  },
};
