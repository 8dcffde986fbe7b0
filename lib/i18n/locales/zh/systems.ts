export const systems = {
  emptyTitle: '暂无内部系统',
  emptyMessage: '管理员可以添加薪资、报销等公司系统的链接。',
  manageLinks: '管理链接',
  openFailed: '没有可打开此链接的浏览器。',
};
