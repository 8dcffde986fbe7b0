export const shortcuts = {
  title: '键盘快捷键',
  search: '搜索',
  nextUnreadRoom: '打开下一个未读聊天',
  editLastMessage: '编辑我的上一条消息',
  closePane: '关闭话题、详情或搜索',
  showShortcuts: '显示此列表',
  noUnreadRoom: '没有其他未读聊天',
  previousRoom: '打开上一个聊天',
  nextRoom: '打开下一个聊天',
};
