export { ChatListNotices } from './components/ChatListNotices';
export { NotificationsHost } from './components/NotificationsHost';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
export { SummaryScreen } from './screens/SummaryScreen';
