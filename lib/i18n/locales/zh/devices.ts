export const devices = {
  title: '已登录的设备',
  introduction: '如有丢失或不认识的设备，请将其退出登录。',
  current: '本设备',
  unknown: '未知设备',
  lastActive: '最近活动：{{time}}',
  signedIn: '登录于 {{date}}',
  signOutTitle: '要让“{{name}}”退出登录吗？',
  signOutMessage: '该设备将立即失去访问权限，并在下次连接时清除已保存的聊天、草稿和未发送的消息。',
  emptyTitle: '没有已登录的设备',
  emptyMessage: '该成员登录后，设备会显示在这里。',
};
