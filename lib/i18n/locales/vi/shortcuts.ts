export const shortcuts = {
  title: 'Phím tắt',
  search: 'Tìm kiếm',
  nextUnreadRoom: 'Mở cuộc trò chuyện chưa đọc tiếp theo',
  editLastMessage: 'Sửa tin nhắn vừa gửi',
  closePane: 'Đóng chuỗi trả lời, chi tiết hoặc tìm kiếm',
  showShortcuts: 'Hiện danh sách này',
  noUnreadRoom: 'Không còn cuộc trò chuyện chưa đọc',
  previousRoom: 'Mở cuộc trò chuyện trước',
  nextRoom: 'Mở cuộc trò chuyện tiếp theo',
};
