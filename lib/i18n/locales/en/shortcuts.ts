export const shortcuts = {
  title: 'Keyboard shortcuts',
  search: 'Search',
  nextUnreadRoom: 'Open the next unread chat',
  editLastMessage: 'Edit my last message',
  closePane: 'Close the thread or details',
  showShortcuts: 'Show this list',
  noUnreadRoom: 'No other unread chats',
};
