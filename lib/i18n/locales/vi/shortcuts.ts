export const shortcuts = {
  title: 'Phím tắt',
  search: 'Tìm kiếm',
  nextUnreadRoom: 'Mở cuộc trò chuyện chưa đọc tiếp theo',
  editLastMessage: 'Sửa tin nhắn vừa gửi',
  closePane: 'Đóng chuỗi trả lời hoặc chi tiết',
  showShortcuts: 'Hiện danh sách này',
  noUnreadRoom: 'Không còn cuộc trò chuyện chưa đọc',
};
