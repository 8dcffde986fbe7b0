export { RoomScreen } from './screens/RoomScreen';
export { ThreadScreen } from './screens/ThreadScreen';
