export const navigation = {
  mainMenu: 'Main menu',
  account: 'Account',
  myProfile: 'My profile',
  switchWorkspace: 'Switch to {{name}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Madang?',
  signOutMessage:
    'Drafts and unsent messages on this device will be deleted. Everything you have sent stays.',
  notFoundTitle: 'This page doesn’t exist',
  notFoundMessage: 'The link may be mistyped or out of date.',
  goHome: 'Go to Chats',
  crashTitle: 'This screen couldn’t be shown',
  crashMessage: 'Reload to continue. Your drafts and unsent messages are kept.',
  reload: 'Reload',
  updateReady: 'A new version of Madang is ready.',
};
