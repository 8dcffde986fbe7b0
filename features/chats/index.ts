export { ChatPanes } from './list/ChatPanes';
export { ChatsScreen } from './screens/ChatsScreen';
