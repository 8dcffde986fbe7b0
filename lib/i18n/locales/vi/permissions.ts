export const permissions = {
  title: 'Cần cấp quyền',
  restWorks: 'Các tính năng khác vẫn hoạt động bình thường.',
  browserSteps: 'Chọn biểu tượng bên trái thanh địa chỉ rồi cho phép trong phần cài đặt trang web.',
  microphone: 'Madang cần quyền dùng micrô để bạn nói trong cuộc gọi.',
  camera: 'Madang cần quyền dùng máy ảnh để chụp ảnh và bật video của bạn.',
  photos: 'Madang cần quyền truy cập ảnh và video để đính kèm.',
  audio: 'Madang cần quyền truy cập nhạc và âm thanh để đính kèm.',
  notifications: 'Madang cần quyền thông báo để báo tin nhắn và cuộc gọi.',
  phone: 'Madang cần quyền điện thoại để gọi cho đồng nghiệp.',
  contacts: 'Madang cần quyền truy cập danh bạ để lưu đồng nghiệp.',
  savePhotos: 'Madang lưu ảnh hoặc video vào thư viện khi bạn yêu cầu.',
};
