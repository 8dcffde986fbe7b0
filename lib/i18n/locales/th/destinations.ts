export const destinations = {
  chats: 'แชท',
  org: 'ผังองค์กร',
  workboard: 'กระดานงาน',
  more: 'เพิ่มเติม',
  todos: 'สิ่งที่ต้องทำ',
  attendance: 'เวลาทำงาน',
  assistant: 'ผู้ช่วย',
  systems: 'ระบบภายใน',
  integrations: 'การเชื่อมต่อบริการ',
  usage: 'การใช้งานแพ็กเกจ',
  settings: 'การตั้งค่า',
  admin: 'คอนโซลผู้ดูแล',
};
