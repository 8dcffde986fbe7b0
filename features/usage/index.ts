export { FreeSpaceScreen } from './screens/FreeSpaceScreen';
export { UsageScreen } from './screens/UsageScreen';
