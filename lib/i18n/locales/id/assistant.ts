export const assistant = {
  empty: 'Tanyakan soal pekerjaan Anda',
  emptyHint:
    'Jawaban berasal dari pesan, postingan, dan file yang dapat Anda baca, lengkap dengan sumbernya.',
  suggestExpenses: 'Kapan batas laporan biaya?',
  suggestVacation: 'Bagaimana mengajukan cuti?',
  suggestWifi: 'Apa kata sandi Wi-Fi tamu?',
  inputLabel: 'Ajukan pertanyaan',
  ask: 'Kirim pertanyaan',
  pending: 'Mencari sumber…',
  quoted: 'Dikutip dari sumber',
  generated: 'Ditulis AI dari sumber',
  withdrawn: 'Sumber jawaban ini berubah atau tidak lagi tersedia. Tanyakan lagi untuk jawaban terbaru.',
  clear: 'Hapus riwayat',
  clearTitle: 'Hapus semua pertanyaan dan jawaban Anda?',
};
