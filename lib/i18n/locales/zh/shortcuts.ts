export const shortcuts = {
  title: '键盘快捷键',
  search: '搜索',
  nextUnreadRoom: '打开下一个未读聊天',
  editLastMessage: '编辑我的上一条消息',
  closePane: '关闭话题或详情',
  showShortcuts: '显示此列表',
  noUnreadRoom: '没有其他未读聊天',
};
