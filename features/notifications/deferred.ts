// Kept out of index.ts, which is part of the web app's first load.
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
export { SummaryScreen } from './screens/SummaryScreen';
