export const systems = {
  emptyTitle: 'Belum ada sistem internal',
  emptyMessage: 'Admin dapat menambahkan tautan ke penggajian, biaya, dan sistem perusahaan lainnya.',
  manageLinks: 'Kelola tautan',
  openFailed: 'Tidak ada browser yang dapat membuka tautan ini.',
};
