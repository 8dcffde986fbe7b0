import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withPlugins,
  withProjectBuildGradle,
} from 'expo/config-plugins';

const SERVICE_NAME = 'app.notifee.core.ForegroundService';

const SERVICE_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_CAMERA',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
];

/** notifee declares its service as a `shortService`, which Android stops after three minutes. */
const withServiceTypes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:foregroundServiceType': 'camera|mediaPlayback|microphone',
      'tools:replace': 'android:foregroundServiceType',
    };
    const otherServices = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE_NAME) ?? [];
    application.service = [...otherServices, { $: attributes }];
    return mod;
  });

/** notifee's Android library is in its npm package, and not in a public Maven repository. */
const withNotifeeRepository: ConfigPlugin = (config) =>
  withProjectBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'notifee-repository',
      src: mod.modResults.contents,
      newSrc:
        '  repositories { maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" } }',
      anchor: /^allprojects \{/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps a call running on Android while the app is in the background or the screen is off. */
export const withCallService: ConfigPlugin = (config) =>
  withPlugins(config, [
    withServiceTypes,
    withNotifeeRepository,
    [AndroidConfig.Permissions.withPermissions, SERVICE_PERMISSIONS],
  ]);
