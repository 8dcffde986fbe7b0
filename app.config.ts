import type { ExpoConfig } from 'expo/config';

const appId = process.env.MADANG_APP_ID || 'app.madang.messenger';
const serverUrl = process.env.MADANG_SERVER_URL;

const config: ExpoConfig = {
  name: 'Madang',
  slug: 'madang',
  version: '0.1.0',
  scheme: 'madang',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  // A device backup would copy cached company messages to the member's personal cloud account.
  android: { package: appId, allowBackup: false },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-localization',
  ],
  extra: { serverUrl: serverUrl ? new URL(serverUrl).origin : undefined },
};

export default config;
