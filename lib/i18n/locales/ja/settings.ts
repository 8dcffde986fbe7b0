export const settings = {
  preferences: '環境設定',
  language: '言語',
  appearance: '外観',
  systemAppearance: '端末の設定に合わせる',
  darkAppearance: 'ダーク',
  lightAppearance: 'ライト',
  signedInAs: 'ログイン中のアカウント',
  server: 'サーバー',
};
