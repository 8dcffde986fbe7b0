import { mapValues, unionBy } from 'es-toolkit';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withPlugins } from 'expo/config-plugins';
import { permissions as en } from '../lib/i18n/locales/en/permissions';
import { permissions as es } from '../lib/i18n/locales/es/permissions';
import { permissions as id } from '../lib/i18n/locales/id/permissions';
import { permissions as ja } from '../lib/i18n/locales/ja/permissions';
import { permissions as ko } from '../lib/i18n/locales/ko/permissions';
import { permissions as th } from '../lib/i18n/locales/th/permissions';
import { permissions as vi } from '../lib/i18n/locales/vi/permissions';
import { permissions as zh } from '../lib/i18n/locales/zh/permissions';

const TEXTS_BY_IOS_LOCALE = { en, ko, ja, 'zh-Hans': zh, vi, id, th, es };

/** The permissions that no library's manifest or plugin declares. */
const ANDROID_PERMISSIONS = ['android.permission.CALL_PHONE', 'android.permission.READ_MEDIA_AUDIO'];

/** Libraries request these for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  // react-native-webrtc's plugin
  'android.permission.SYSTEM_ALERT_WINDOW',
  // notifee
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  // expo-network, for `getIpAddressAsync`
  'android.permission.ACCESS_WIFI_STATE',
  // expo-secure-store, for `requireAuthentication`
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

/** A permission implies that its hardware is required, and Google Play then hides the app from devices without it. */
const OPTIONAL_HARDWARE = [
  'android.hardware.bluetooth',
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.microphone',
  'android.hardware.telephony',
];

function getUsageDescriptions(texts: typeof en): Record<string, string> {
  return {
    NSMicrophoneUsageDescription: texts.microphone,
    NSCameraUsageDescription: texts.camera,
    NSPhotoLibraryUsageDescription: texts.photos,
    // The share sheet's "Save Image" action requires this key.
    NSPhotoLibraryAddUsageDescription: texts.savePhotos,
    NSContactsUsageDescription: texts.contacts,
  };
}

/** iOS explains each permission with the app's own text, in every language. */
const withUsageDescriptions: ConfigPlugin = (config) => ({
  ...config,
  locales: mapValues(TEXTS_BY_IOS_LOCALE, (texts) => ({ ios: getUsageDescriptions(texts) })),
  ios: {
    ...config.ios,
    infoPlist: {
      ...config.ios?.infoPlist,
      ...getUsageDescriptions(en),
      CFBundleAllowMixedLocalizations: true,
    },
  },
});

const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = unionBy(
      manifest['uses-feature'] ?? [],
      OPTIONAL_HARDWARE.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' as const },
      })),
      ({ $ }) => $['android:name'],
    );
    return mod;
  });

/** Declares the optional permissions, and removes those that only libraries request. */
const withPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [
    withUsageDescriptions,
    withOptionalHardware,
    [AndroidConfig.Permissions.withPermissions, ANDROID_PERMISSIONS],
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
  ]);

export default withPermissions;
