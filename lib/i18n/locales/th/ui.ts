export const ui = {
  clear: 'ล้าง',
  select: 'เลือก',
  noMatches: 'ไม่พบรายการที่ตรงกัน',
  openMenu: 'เปิดเมนู',
  discardTitle: 'ละทิ้งการเปลี่ยนแปลงไหม',
  discardMessage: 'ข้อมูลที่คุณกรอกยังไม่ได้บันทึก',
  keepEditing: 'แก้ไขต่อ',
  loadFailed: 'โหลดไม่สำเร็จ',
  previousMonth: 'เดือนก่อนหน้า',
  nextMonth: 'เดือนถัดไป',
};
