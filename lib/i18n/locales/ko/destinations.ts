export const destinations = {
  chats: '채팅',
  org: '조직도',
  workboard: '워크보드',
  more: '더보기',
  todos: '할 일',
  attendance: '근태',
  assistant: '어시스턴트',
  systems: '사내 시스템',
  integrations: '연동',
  usage: '플랜 사용량',
  settings: '설정',
  admin: '관리자 콘솔',
};
