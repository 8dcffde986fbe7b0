export const settings = {
  preferences: '偏好设置',
  language: '语言',
  appearance: '外观',
  systemAppearance: '跟随系统',
  darkAppearance: '深色',
  lightAppearance: '浅色',
  signedInAs: '当前登录账号',
  server: '服务器',
};
