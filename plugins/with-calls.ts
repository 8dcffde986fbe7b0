import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';
import { withBackgroundAudio } from './with-background-audio';
import { withCallService } from './with-call-service';
import { withNotificationIcon } from './with-notification-icon';
import { withScreenCapture } from './with-screen-capture';

/** Everything that calls need in the native projects. */
const withCalls: ConfigPlugin = (config) =>
  withPlugins(config, [
    '@config-plugins/react-native-webrtc',
    withCallService,
    withScreenCapture,
    withNotificationIcon,
    withBackgroundAudio,
  ]);

export default withCalls;
