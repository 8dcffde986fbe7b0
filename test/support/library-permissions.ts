import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { strFromU8, unzipSync } from 'fflate';

const MANIFEST_NAME = 'AndroidManifest.xml';
const NATIVE_DIRECTORY_NAMES = ['android', 'local-maven-repo', 'ReactAndroid'];

/** Gradle downloads these artifacts during the build, so their manifests cannot be read from `node_modules`. */
const PERMISSIONS_BY_MAVEN_ARTIFACT = {
  'androidx.biometric:biometric': ['USE_BIOMETRIC', 'USE_FINGERPRINT'],
  'androidx.media3:media3-exoplayer': ['ACCESS_NETWORK_STATE', 'WAKE_LOCK'],
  'androidx.work:work-runtime': [
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ],
};

function listNativeFiles() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .flatMap((packagePath) => NATIVE_DIRECTORY_NAMES.map((name) => join(packagePath, name)))
    .filter((directory) => existsSync(directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((name) => join(directory, name)),
    );
}

async function parsePermissions(manifestXml: string) {
  const { manifest } = (await XML.parseXMLAsync(manifestXml)) as AndroidConfig.Manifest.AndroidManifest;
  const elements = [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
  return elements.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

async function readPermissions(filePath: string) {
  if (filePath.endsWith(join('src', 'main', MANIFEST_NAME)))
    return parsePermissions(readFileSync(filePath, 'utf8'));
  if (filePath.endsWith('.aar')) {
    const entries = unzipSync(readFileSync(filePath), { filter: ({ name }) => name === MANIFEST_NAME });
    return parsePermissions(strFromU8(entries[MANIFEST_NAME]!));
  }
  if (!/build\.gradle(\.kts)?$/.test(filePath)) return [];
  const buildScript = readFileSync(filePath, 'utf8');
  return Object.entries(PERMISSIONS_BY_MAVEN_ARTIFACT).flatMap(([artifact, permissions]) =>
    buildScript.includes(artifact) ? permissions : [],
  );
}

/** The permissions that Gradle merges into the app's manifest from the installed libraries. */
export async function listLibraryPermissions() {
  return (await Promise.all(listNativeFiles().map(readPermissions))).flat();
}
