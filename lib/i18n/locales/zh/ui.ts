export const ui = {
  clear: '清除',
  select: '请选择',
  noMatches: '没有匹配项',
  openMenu: '打开菜单',
  discardTitle: '要放弃更改吗？',
  discardMessage: '你输入的内容尚未保存。',
  keepEditing: '继续编辑',
  loadFailed: '加载失败',
  previousMonth: '上个月',
  nextMonth: '下个月',
};
