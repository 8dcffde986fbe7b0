export const systems = {
  emptyTitle: '社内システムはまだありません',
  emptyMessage: '管理者は給与や経費などの社内システムへのリンクを追加できます。',
  manageLinks: 'リンクを管理',
  openFailed: 'このリンクを開けるブラウザがありません。',
};
