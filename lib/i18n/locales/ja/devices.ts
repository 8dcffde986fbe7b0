export const devices = {
  title: 'ログイン中のデバイス',
  introduction: '紛失したデバイスや心当たりのないデバイスはログアウトしてください。',
  current: 'このデバイス',
  unknown: '不明なデバイス',
  lastActive: '最終利用：{{time}}',
  signedIn: 'ログイン：{{date}}',
  signOutTitle: '「{{name}}」をログアウトしますか？',
  signOutMessage:
    'デバイスはすぐにアクセスできなくなります。次回の接続時に、保存済みのチャット、下書き、未送信メッセージが消去されます。',
  emptyTitle: 'ログイン中のデバイスはありません',
  emptyMessage: 'このメンバーがログインすると、デバイスがここに表示されます。',
};
