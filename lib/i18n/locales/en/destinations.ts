export const destinations = {
  chats: 'Chats',
  org: 'Org chart',
  workboard: 'Workboard',
  more: 'More',
  todos: 'To-dos',
  attendance: 'Attendance',
  assistant: 'Assistant',
  systems: 'Internal systems',
  integrations: 'Integrations',
  usage: 'Plan usage',
  settings: 'Settings',
  admin: 'Admin console',
};
