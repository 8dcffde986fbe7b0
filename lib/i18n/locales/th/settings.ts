export const settings = {
  preferences: 'ค่ากำหนด',
  language: 'ภาษา',
  appearance: 'ธีม',
  systemAppearance: 'ตามอุปกรณ์',
  darkAppearance: 'มืด',
  lightAppearance: 'สว่าง',
  signedInAs: 'เข้าสู่ระบบด้วย',
  server: 'เซิร์ฟเวอร์',
};
