export const navigation = {
  mainMenu: 'Menu chính',
  account: 'Tài khoản',
  myProfile: 'Hồ sơ của tôi',
  switchWorkspace: 'Chuyển sang {{name}}',
  signOut: 'Đăng xuất',
  signOutTitle: 'Đăng xuất khỏi Madang?',
  signOutMessage:
    'Bản nháp và tin nhắn chưa gửi trên thiết bị này sẽ bị xóa. Những gì đã gửi vẫn được giữ lại.',
  notFoundTitle: 'Trang này không tồn tại',
  notFoundMessage: 'Liên kết có thể bị sai hoặc đã cũ.',
  goHome: 'Đến Trò chuyện',
  crashTitle: 'Không thể hiển thị màn hình này',
  crashMessage: 'Hãy tải lại để tiếp tục. Bản nháp và tin nhắn chưa gửi vẫn được giữ.',
  reload: 'Tải lại',
  updateReady: 'Đã có phiên bản Madang mới.',
};
