export const shortcuts = {
  title: '키보드 단축키',
  search: '검색',
  nextUnreadRoom: '읽지 않은 다음 채팅 열기',
  editLastMessage: '마지막으로 보낸 메시지 수정',
  closePane: '스레드, 방 정보 또는 검색 닫기',
  showShortcuts: '이 목록 보기',
  noUnreadRoom: '읽지 않은 다른 채팅이 없습니다',
  previousRoom: '이전 채팅 열기',
  nextRoom: '다음 채팅 열기',
};
