export const destinations = {
  chats: '聊天',
  org: '组织架构',
  workboard: '工作看板',
  more: '更多',
  todos: '待办',
  attendance: '考勤',
  assistant: '助手',
  systems: '内部系统',
  integrations: '集成',
  usage: '套餐用量',
  settings: '设置',
  admin: '管理后台',
};
