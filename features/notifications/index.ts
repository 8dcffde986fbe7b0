export { ChatListNotices } from './components/ChatListNotices';
export { NotificationsHost } from './components/NotificationsHost';
