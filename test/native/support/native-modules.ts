// Each library's own Jest implementation replaces its native code.
import 'react-native-gesture-handler/jestSetup';
import '@/lib/validation-setup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// jest-expo's versions of these return `undefined` from every call.
jest.mock('expo-secure-store', () => {
  const storage = jest.requireActual('../../fakes/memory-device-storage').createMemoryDeviceStorage();
  return {
    getItemAsync: storage.getItem,
    setItemAsync: storage.setItem,
    deleteItemAsync: storage.removeItem,
  };
});
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

// These two have no Jest implementation. Calls in tests use the loopback transport.
jest.mock('react-native-incall-manager');
jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  MediaStream: jest.fn(() => ({ toURL: () => 'stream', release() {} })),
  permissions: { query: jest.fn(async () => 'granted'), request: jest.fn(async () => true) },
}));
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: jest.fn() }));
