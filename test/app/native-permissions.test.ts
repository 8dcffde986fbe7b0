import { difference, union } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { listLibraryPermissions } from '../support/library-permissions';
import { readNativeConfig } from '../support/native-config';

/** Microphone, camera, photos and videos, audio, notifications, phone and contacts. A member may refuse each. */
const OPTIONAL_PERMISSIONS = [
  'RECORD_AUDIO',
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'POST_NOTIFICATIONS',
  'CALL_PHONE',
  'READ_CONTACTS',
  'WRITE_CONTACTS',
];

/** What the network and calls need. Android grants these at installation, without a prompt. */
const INSTALL_TIME_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
  'WAKE_LOCK',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CAMERA',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'FOREGROUND_SERVICE_MICROPHONE',
];

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let config: Awaited<ReturnType<typeof readNativeConfig>>;

beforeAll(async () => {
  config = await readNativeConfig();
});

test('the app and its libraries request exactly the optional permissions and what calls need', async () => {
  const declaredPermissions = union(config.permissions, await listLibraryPermissions());

  expect(difference(declaredPermissions, config.blockedPermissions).sort()).toEqual(
    [...OPTIONAL_PERMISSIONS, ...INSTALL_TIME_PERMISSIONS].sort(),
  );
});

test.each(['camera', 'microphone', 'telephony'])('the manifest marks %s hardware as optional', (name) => {
  expect(config.manifest['uses-feature']).toContainEqual({
    $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
  });
});

test('Info.plist describes only the optional permissions', () => {
  const keys = Object.keys(config.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
});

test.each(['ko', 'ja', 'zh-Hans', 'vi', 'id', 'th', 'es'])(
  'iOS explains every permission in %s',
  (locale) => {
    for (const key of USAGE_DESCRIPTION_KEYS) {
      const description = config.locales[locale].ios[key];
      expect(description, key).toBeTruthy();
      expect(description, key).not.toBe(config.infoPlist[key]);
    }
  },
);
