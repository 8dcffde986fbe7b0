export const settings = {
  preferences: 'Tùy chọn',
  language: 'Ngôn ngữ',
  appearance: 'Giao diện',
  systemAppearance: 'Theo thiết bị',
  darkAppearance: 'Tối',
  lightAppearance: 'Sáng',
  signedInAs: 'Đăng nhập bằng',
  server: 'Máy chủ',
};
