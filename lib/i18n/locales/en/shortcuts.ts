export const shortcuts = {
  title: 'Keyboard shortcuts',
  search: 'Search',
  nextUnreadRoom: 'Open the next unread chat',
  editLastMessage: 'Edit my last message',
  closePane: 'Close the thread, details or search',
  showShortcuts: 'Show this list',
  noUnreadRoom: 'No other unread chats',
  previousRoom: 'Open the previous chat',
  nextRoom: 'Open the next chat',
};
