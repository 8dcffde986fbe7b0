import { union } from 'es-toolkit';
import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** Keeps a call running on iOS while the app is in the background or the screen is locked. */
export const withBackgroundAudio: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = union(mod.modResults.UIBackgroundModes ?? [], ['audio']);
    return mod;
  });
