export const devices = {
  title: '로그인된 기기',
  introduction: '분실했거나 모르는 기기는 로그아웃하세요.',
  current: '현재 기기',
  unknown: '알 수 없는 기기',
  lastActive: '최근 활동: {{time}}',
  signedIn: '로그인: {{date}}',
  signOutTitle: '{{name}}에서 로그아웃할까요?',
  signOutMessage:
    '기기의 접근이 즉시 차단됩니다. 다음에 연결될 때 기기에 저장된 채팅, 임시 저장 글, 보내지 못한 메시지가 삭제됩니다.',
  emptyTitle: '로그인된 기기가 없습니다',
  emptyMessage: '이 구성원이 로그인하면 기기가 여기에 표시됩니다.',
};
