export const memberImport = {
  title: 'Impor anggota',
  introduction:
    'Tambah atau perbarui banyak orang dari spreadsheet berformat CSV. Anda melihat pratinjau sebelum ada perubahan.',
  columns:
    'Kolom email dan name wajib ada. Kolom title, department (misalnya Penjualan/Hanoi), phone, dan time zone (misalnya Asia/Jakarta) opsional. Sel kosong mempertahankan nilai saat ini.',
  downloadTemplate: 'Unduh templat',
  chooseFile: 'Pilih file CSV',
  created: 'Baru',
  updated: 'Diperbarui',
  unchanged: 'Tetap',
  errors: 'Kesalahan',
  newDepartments: 'Departemen baru',
  row: 'Baris {{row}}',
  ignoredColumns: 'Kolom yang tidak diimpor: {{columns}}',
  errorsSkipped: 'Baris yang salah dilewati. Anda dapat memperbaikinya lalu mengimpor file lagi.',
  noChanges: 'File ini tidak mengubah apa pun.',
  invitationNotice: 'Setiap anggota baru menerima undangan lewat email.',
  submit_other: 'Impor {{count}} anggota',
  finished: 'Impor selesai. Baru: {{created}}, diperbarui: {{updated}}.',
  duplicate_email: 'Baris sebelumnya memakai email ini dengan data berbeda.',
  member_deactivated: 'Anggota ini nonaktif. Aktifkan lagi di Anggota terlebih dahulu.',
  too_many_cells:
    'Baris ini memiliki lebih banyak sel daripada judul. Apit nilai yang berisi koma dengan tanda kutip.',
  duplicate_column: 'Ada dua kolom dengan arti ini. Hapus atau ganti nama salah satunya.',
  unclosed_quote: 'Tanda kutip di baris ini tidak ditutup, sehingga file tidak dapat dibaca.',
  invalid_character: 'Sel ini berisi pemisah baris atau karakter tersembunyi. Hapus karakter itu.',
  skippedRows: 'Baris yang dilewati karena kesalahan: {{skippedRowCount}}',
};
