import { beforeAll, expect, test } from 'vitest';
import { readNativeConfig } from '../../support/native-config';

let config: Awaited<ReturnType<typeof readNativeConfig>>;

beforeAll(async () => {
  config = await readNativeConfig();
});

test("the manifest replaces the type of notifee's foreground service", () => {
  expect(config.manifest.application[0].service).toContainEqual({
    $: {
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': 'camera|mediaPlayback|microphone',
      'tools:replace': 'android:foregroundServiceType',
    },
  });
});

test.each([
  'RECORD_AUDIO',
  'CAMERA',
  'MODIFY_AUDIO_SETTINGS',
  'FOREGROUND_SERVICE_CAMERA',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'FOREGROUND_SERVICE_MICROPHONE',
])('the manifest requests %s', (permission) => {
  expect(config.permissions).toContain(permission);
});

test.each(['SYSTEM_ALERT_WINDOW', 'SCHEDULE_EXACT_ALARM'])('the manifest blocks %s', (permission) => {
  expect(config.blockedPermissions).toContain(permission);
  expect(config.permissions).not.toContain(permission);
});

test('Info.plist keeps audio running in the background', () => {
  expect(config.infoPlist.UIBackgroundModes).toContain('audio');
});

test.each(['NSMicrophoneUsageDescription', 'NSCameraUsageDescription'])('Info.plist has %s', (key) => {
  expect(config.infoPlist[key]).toEqual(expect.any(String));
});
