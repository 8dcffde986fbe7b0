export const destinations = {
  chats: 'チャット',
  org: '組織図',
  workboard: '掲示板',
  more: 'その他',
  todos: 'ToDo',
  attendance: '勤怠',
  assistant: 'アシスタント',
  systems: '社内システム',
  integrations: '連携サービス',
  usage: 'プランの使用状況',
  settings: '設定',
  admin: '管理コンソール',
};
