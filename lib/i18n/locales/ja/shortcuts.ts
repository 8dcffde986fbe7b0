export const shortcuts = {
  title: 'キーボードショートカット',
  search: '検索',
  nextUnreadRoom: '次の未読チャットを開く',
  editLastMessage: '最後に送ったメッセージを編集',
  closePane: 'スレッドや詳細を閉じる',
  showShortcuts: 'この一覧を表示',
  noUnreadRoom: 'ほかに未読のチャットはありません',
};
