export const settings = {
  preferences: 'Preferencias',
  language: 'Idioma',
  appearance: 'Apariencia',
  systemAppearance: 'Según el dispositivo',
  darkAppearance: 'Oscura',
  lightAppearance: 'Clara',
  signedInAs: 'Sesión iniciada como',
  server: 'Servidor',
};
