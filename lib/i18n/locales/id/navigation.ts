export const navigation = {
  mainMenu: 'Menu utama',
  account: 'Akun',
  myProfile: 'Profil saya',
  switchWorkspace: 'Beralih ke {{name}}',
  signOut: 'Keluar',
  signOutTitle: 'Keluar dari Madang?',
  signOutMessage:
    'Draf dan pesan yang belum terkirim di perangkat ini akan dihapus. Yang sudah terkirim tetap ada.',
  notFoundTitle: 'Halaman ini tidak ada',
  notFoundMessage: 'Tautannya mungkin salah ketik atau sudah usang.',
  goHome: 'Buka Obrolan',
  crashTitle: 'Layar ini tidak dapat ditampilkan',
  crashMessage: 'Muat ulang untuk melanjutkan. Draf dan pesan yang belum terkirim tetap tersimpan.',
  reload: 'Muat ulang',
  updateReady: 'Versi baru Madang sudah siap.',
};
