import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import rootConfig from '../app.config';

const { name, slug, version, scheme, userInterfaceStyle } = rootConfig;

/** Only what the bundler needs. Native binaries are built from the root's config. */
const config: ExpoConfig = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  web: { output: 'single' },
};

export default config;
