export const ui = {
  clear: 'クリア',
  select: '選択',
  noMatches: '一致する項目がありません',
  openMenu: 'メニューを開く',
  discardTitle: '変更を破棄しますか？',
  discardMessage: '入力した内容は保存されていません。',
  keepEditing: '編集を続ける',
  loadFailed: '読み込めませんでした',
  previousMonth: '前の月',
  nextMonth: '次の月',
};
