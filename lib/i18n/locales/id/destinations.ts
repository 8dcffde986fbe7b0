export const destinations = {
  chats: 'Obrolan',
  org: 'Organisasi',
  workboard: 'Papan kerja',
  more: 'Lainnya',
  todos: 'Tugas',
  attendance: 'Kehadiran',
  assistant: 'Asisten',
  systems: 'Sistem internal',
  integrations: 'Integrasi',
  usage: 'Pemakaian paket',
  settings: 'Pengaturan',
  admin: 'Konsol admin',
};
