import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The Android manifest and the Info.plist that `expo prebuild` generates from app.config.ts. */
export async function readNativeConfig() {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const config = JSON.parse(stdout);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const listPermissions = (isBlocked: boolean): string[] =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  return {
    manifest,
    permissions: listPermissions(false),
    blockedPermissions: listPermissions(true),
    infoPlist: ios.infoPlist,
    /** The contents of each language's InfoPlist.strings. */
    locales: config.locales,
  };
}
