export const devices = {
  title: 'Thiết bị đã đăng nhập',
  introduction: 'Hãy đăng xuất thiết bị bị mất hoặc thiết bị bạn không nhận ra.',
  current: 'Thiết bị này',
  unknown: 'Thiết bị không xác định',
  lastActive: 'Hoạt động gần nhất: {{time}}',
  signedIn: 'Đăng nhập: {{date}}',
  signOutTitle: 'Đăng xuất {{name}}?',
  signOutMessage:
    'Thiết bị sẽ mất quyền truy cập ngay. Ở lần kết nối tiếp theo, các cuộc trò chuyện đã lưu, bản nháp và tin nhắn chưa gửi trên thiết bị sẽ bị xóa.',
  emptyTitle: 'Không có thiết bị nào đăng nhập',
  emptyMessage: 'Thiết bị sẽ hiện ở đây khi thành viên này đăng nhập.',
};
