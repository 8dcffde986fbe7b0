import { cp } from 'node:fs/promises';
import path from 'node:path';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** react-native-webrtc's screen capture notification requires a drawable named `ic_notification`. */
export const withNotificationIcon: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, 'assets/notification-icon.xml'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable/ic_notification.xml'),
      );
      return mod;
    },
  ]);
