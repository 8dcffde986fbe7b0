export const devices = {
  title: 'Perangkat yang masuk',
  introduction: 'Keluarkan perangkat yang hilang atau tidak Anda kenali.',
  current: 'Perangkat ini',
  unknown: 'Perangkat tak dikenal',
  lastActive: 'Terakhir aktif {{time}}',
  signedIn: 'Masuk pada {{date}}',
  signOutTitle: 'Keluarkan {{name}}?',
  signOutMessage:
    'Perangkat langsung kehilangan akses. Saat terhubung lagi, obrolan tersimpan, draf, dan pesan yang belum terkirim di perangkat itu akan dihapus.',
  emptyTitle: 'Tidak ada perangkat yang masuk',
  emptyMessage: 'Perangkat muncul di sini saat anggota ini masuk.',
};
