export const devices = {
  title: 'Signed-in devices',
  introduction: 'Sign out any device that is lost or that you don’t recognise.',
  current: 'This device',
  unknown: 'Unknown device',
  lastActive: 'Last active {{time}}',
  signedIn: 'Signed in {{date}}',
  signOutTitle: 'Sign out {{name}}?',
  signOutMessage:
    'The device loses access at once. When it next connects, it erases its saved chats, drafts and unsent messages.',
  emptyTitle: 'No signed-in devices',
  emptyMessage: 'A device appears here when this member signs in on it.',
};
