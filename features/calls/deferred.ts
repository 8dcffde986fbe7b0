// Kept out of index.ts, which is part of the web app's first load.
export { CallScreen } from './screens/CallScreen';
