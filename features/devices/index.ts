export { MemberDevicesScreen } from './screens/MemberDevicesScreen';
export { OwnDevicesScreen } from './screens/OwnDevicesScreen';
