// Lets Expo load the TypeScript plugins.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

const appId = process.env.MADANG_APP_ID || 'app.madang.messenger';
const serverUrl = process.env.MADANG_SERVER_URL;

const fontFiles = Object.entries({ 400: 'Regular', 600: 'SemiBold', 700: 'Bold' }).map(([weight, name]) => ({
  weight: Number(weight),
  path: `./node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
}));

const config: ExpoConfig = {
  name: 'Madang',
  slug: 'madang',
  version: '0.1.0',
  scheme: 'madang',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  // A device backup would copy cached company messages to the member's personal cloud account.
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-localization',
    './plugins/with-calls.ts',
    './plugins/with-permissions.ts',
    [
      'expo-font',
      {
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: fontFiles }] },
        ios: { fonts: fontFiles.map(({ path }) => path) },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#050508' },
      },
    ],
  ],
  extra: { serverUrl: serverUrl ? new URL(serverUrl).origin : undefined },
};

export default config;
