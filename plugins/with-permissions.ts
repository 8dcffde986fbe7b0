import { mapValues } from 'es-toolkit';
import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';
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

/** Declares the optional permissions. iOS explains them with the app's own texts, in every language. */
const withPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(
    {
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
    },
    ANDROID_PERMISSIONS,
  );

export default withPermissions;
