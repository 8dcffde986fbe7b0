export { PendingFileCard } from './components/PendingFileCard';
export { RoomFilesSheet } from './components/RoomFilesSheet';
export { useStagedFiles } from './hooks/useStagedFiles';
