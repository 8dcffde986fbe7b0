export const settings = {
  preferences: 'Preferensi',
  language: 'Bahasa',
  appearance: 'Tampilan',
  systemAppearance: 'Ikuti perangkat',
  darkAppearance: 'Gelap',
  lightAppearance: 'Terang',
  signedInAs: 'Masuk sebagai',
  server: 'Server',
};
