export const ui = {
  clear: '지우기',
  select: '선택',
  noMatches: '일치하는 항목이 없습니다',
  openMenu: '메뉴 열기',
  discardTitle: '변경 내용을 버릴까요?',
  discardMessage: '입력한 내용이 아직 저장되지 않았습니다.',
  keepEditing: '계속 작성',
  loadFailed: '불러오지 못했습니다',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
};
