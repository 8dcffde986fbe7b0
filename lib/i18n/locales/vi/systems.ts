export const systems = {
  emptyTitle: 'Chưa có hệ thống nội bộ',
  emptyMessage: 'Quản trị viên có thể thêm liên kết tới hệ thống lương, chi phí và các hệ thống khác.',
  manageLinks: 'Quản lý liên kết',
  openFailed: 'Không có trình duyệt nào mở được liên kết này.',
};
