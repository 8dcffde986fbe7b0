export const shortcuts = {
  title: 'แป้นพิมพ์ลัด',
  search: 'ค้นหา',
  nextUnreadRoom: 'เปิดแชทถัดไปที่ยังไม่อ่าน',
  editLastMessage: 'แก้ไขข้อความล่าสุดของฉัน',
  closePane: 'ปิดเธรด รายละเอียด หรือการค้นหา',
  showShortcuts: 'แสดงรายการนี้',
  noUnreadRoom: 'ไม่มีแชทอื่นที่ยังไม่อ่าน',
  previousRoom: 'เปิดแชทก่อนหน้า',
  nextRoom: 'เปิดแชทถัดไป',
};
