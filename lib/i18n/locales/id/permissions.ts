export const permissions = {
  title: 'Izin diperlukan',
  restWorks: 'Fitur lain tetap bisa digunakan.',
  browserSteps: 'Pilih ikon di kiri bilah alamat, lalu izinkan di setelan situs.',
  microphone: 'Madang memerlukan mikrofon agar Anda bisa berbicara dalam panggilan.',
  camera: 'Madang memerlukan kamera untuk mengambil foto dan menampilkan video Anda.',
  photos: 'Madang memerlukan akses ke foto dan video untuk melampirkannya.',
  audio: 'Madang memerlukan akses ke musik dan audio untuk melampirkannya.',
  notifications: 'Madang memerlukan izin notifikasi untuk memberi tahu pesan dan panggilan.',
  phone: 'Madang memerlukan izin telepon untuk menelepon rekan kerja.',
  contacts: 'Madang memerlukan akses ke kontak untuk menyimpan rekan kerja.',
  savePhotos: 'Madang menyimpan foto atau video ke galeri saat Anda memintanya.',
};
