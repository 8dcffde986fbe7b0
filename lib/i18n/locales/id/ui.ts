export const ui = {
  clear: 'Hapus',
  select: 'Pilih',
  noMatches: 'Tidak ada yang cocok',
  openMenu: 'Buka menu',
  discardTitle: 'Buang perubahan?',
  discardMessage: 'Isian Anda belum disimpan.',
  keepEditing: 'Lanjut mengedit',
  loadFailed: 'Gagal memuat',
  previousMonth: 'Bulan sebelumnya',
  nextMonth: 'Bulan berikutnya',
};
