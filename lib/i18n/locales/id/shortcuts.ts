export const shortcuts = {
  title: 'Pintasan keyboard',
  search: 'Cari',
  nextUnreadRoom: 'Buka obrolan belum dibaca berikutnya',
  editLastMessage: 'Edit pesan terakhir saya',
  closePane: 'Tutup utas, detail, atau pencarian',
  showShortcuts: 'Tampilkan daftar ini',
  noUnreadRoom: 'Tidak ada obrolan lain yang belum dibaca',
  previousRoom: 'Buka obrolan sebelumnya',
  nextRoom: 'Buka obrolan berikutnya',
};
