export const shortcuts = {
  title: 'キーボードショートカット',
  search: '検索',
  nextUnreadRoom: '次の未読チャットを開く',
  editLastMessage: '最後に送ったメッセージを編集',
  closePane: 'スレッド・詳細・検索を閉じる',
  showShortcuts: 'この一覧を表示',
  noUnreadRoom: 'ほかに未読のチャットはありません',
  previousRoom: '前のチャットを開く',
  nextRoom: '次のチャットを開く',
};
