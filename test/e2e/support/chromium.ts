import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const WINDOWS_SUBPATHS = ['Chromium/Application/chrome.exe', 'Google/Chrome/Application/chrome.exe'];

const DISABLED_FEATURES = [
  // These start two unused renderer processes for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // From Playwright's own `--disable-features`, which a second one replaces.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const CHROMIUM_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  // The browser resolves no host but loopback, so neither it nor a test reaches the network.
  '--disable-background-networking',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];

function joinPaths(directories: (string | undefined)[], names: string[]) {
  return directories.flatMap((directory) => (directory ? names.map((name) => join(directory, name)) : []));
}

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '', LOCALAPPDATA, PROGRAMFILES } = process.env;
  if (CHROMIUM_PATH) return CHROMIUM_PATH;
  const executablePath = [
    ...joinPaths(PATH.split(delimiter), COMMAND_NAMES),
    ...MACOS_PATHS,
    ...joinPaths([LOCALAPPDATA, PROGRAMFILES, process.env['PROGRAMFILES(X86)']], WINDOWS_SUBPATHS),
  ].find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium was not found. Set CHROMIUM_PATH to its executable.');
  return executablePath;
}
