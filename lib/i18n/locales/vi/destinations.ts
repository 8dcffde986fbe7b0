export const destinations = {
  chats: 'Trò chuyện',
  org: 'Tổ chức',
  workboard: 'Bảng tin',
  more: 'Thêm',
  todos: 'Việc cần làm',
  attendance: 'Chấm công',
  assistant: 'Trợ lý',
  systems: 'Hệ thống nội bộ',
  integrations: 'Tích hợp',
  usage: 'Mức sử dụng gói',
  settings: 'Cài đặt',
  admin: 'Trang quản trị',
};
