export const systems = {
  emptyTitle: '등록된 사내 시스템이 없습니다',
  emptyMessage: '관리자가 급여, 경비 등 사내 시스템 링크를 추가할 수 있습니다.',
  manageLinks: '링크 관리',
  openFailed: '링크를 열 수 있는 브라우저가 없습니다.',
};
