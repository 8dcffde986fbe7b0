export { CallsProvider } from './components/CallsProvider';
export { RoomCallBanner } from './components/RoomCallBanner';
export { RoomCallButtons } from './components/RoomCallButtons';
export { useJoinCall } from './hooks/useJoinCall';
