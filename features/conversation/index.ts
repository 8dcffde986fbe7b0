export { RoomScreen } from './screens/RoomScreen';
