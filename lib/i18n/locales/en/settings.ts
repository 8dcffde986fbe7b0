export const settings = {
  preferences: 'Preferences',
  language: 'Language',
  appearance: 'Appearance',
  systemAppearance: 'Same as device',
  darkAppearance: 'Dark',
  lightAppearance: 'Light',
  signedInAs: 'Signed in as',
  server: 'Server',
};
