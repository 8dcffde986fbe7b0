import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withMainApplication,
  withPlugins,
} from 'expo/config-plugins';

const withProjectionService: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'screen-capture',
      src: mod.modResults.contents,
      newSrc:
        '    com.oney.WebRTCModule.WebRTCModuleOptions.getInstance().enableMediaProjectionService = true',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });

/** Android captures the screen only inside a `mediaProjection` service, which react-native-webrtc provides. */
export const withScreenCapture: ConfigPlugin = (config) =>
  withPlugins(config, [
    withProjectionService,
    [AndroidConfig.Permissions.withPermissions, ['android.permission.FOREGROUND_SERVICE_MEDIA_PROJECTION']],
  ]);
