export { AttendancePolicyScreen } from './screens/AttendancePolicyScreen';
export { AttendanceScreen } from './screens/AttendanceScreen';
export { MemberAttendanceScreen } from './screens/MemberAttendanceScreen';
export { TeamAttendanceScreen } from './screens/TeamAttendanceScreen';
export { VacationsScreen } from './screens/VacationsScreen';
