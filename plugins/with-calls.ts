import { AndroidConfig, type ConfigPlugin, withPlugins } from 'expo/config-plugins';
import { withBackgroundAudio } from './with-background-audio';
import { withCallService } from './with-call-service';
import { withNotificationIcon } from './with-notification-icon';
import { withScreenCapture } from './with-screen-capture';

/** Requested by react-native-webrtc's plugin and by notifee's manifest, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
];

/** Everything that calls need in the native projects. */
const withCalls: ConfigPlugin = (config) =>
  withPlugins(config, [
    '@config-plugins/react-native-webrtc',
    withCallService,
    withScreenCapture,
    withNotificationIcon,
    withBackgroundAudio,
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
  ]);

export default withCalls;
