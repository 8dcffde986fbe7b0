export const ui = {
  clear: 'Xóa',
  select: 'Chọn',
  noMatches: 'Không có kết quả phù hợp',
  openMenu: 'Mở menu',
  discardTitle: 'Bỏ các thay đổi?',
  discardMessage: 'Nội dung bạn nhập chưa được lưu.',
  keepEditing: 'Tiếp tục sửa',
  loadFailed: 'Không tải được',
  previousMonth: 'Tháng trước',
  nextMonth: 'Tháng sau',
};
