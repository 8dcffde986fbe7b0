// Kept out of index.ts, which is part of the web app's first load.
export { MessageLinkRow } from './components/MessageLinkRow';
export { RoomDetailsPane } from './details/RoomDetailsPane';
export { ActivityScreen } from './screens/ActivityScreen';
export { BrowseChannelsScreen } from './screens/BrowseChannelsScreen';
export { NewChannelScreen } from './screens/NewChannelScreen';
export { NewDirectChatScreen } from './screens/NewDirectChatScreen';
export { NewGroupScreen } from './screens/NewGroupScreen';
export { RoomDetailsScreen } from './screens/RoomDetailsScreen';
