export const navigation = {
  mainMenu: '주 메뉴',
  account: '계정',
  myProfile: '내 프로필',
  switchWorkspace: '{{name}} 워크스페이스로 전환',
  signOut: '로그아웃',
  signOutTitle: 'Madang에서 로그아웃할까요?',
  signOutMessage:
    '이 기기의 임시 저장 글과 보내지 않은 메시지가 삭제됩니다. 이미 보낸 내용은 그대로 남습니다.',
  notFoundTitle: '페이지를 찾을 수 없습니다',
  notFoundMessage: '링크가 잘못되었거나 오래되었을 수 있습니다.',
  goHome: '채팅으로 이동',
  crashTitle: '화면을 표시할 수 없습니다',
  crashMessage: '새로 고치면 계속할 수 있습니다. 임시 저장 글과 보내지 않은 메시지는 유지됩니다.',
  reload: '새로 고침',
  updateReady: 'Madang 새 버전이 준비되었습니다.',
};
