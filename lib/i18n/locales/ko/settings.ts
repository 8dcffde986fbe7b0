export const settings = {
  preferences: '환경 설정',
  language: '언어',
  appearance: '화면 모드',
  systemAppearance: '기기 설정과 동일',
  darkAppearance: '다크',
  lightAppearance: '라이트',
  signedInAs: '로그인 계정',
  server: '서버',
};
