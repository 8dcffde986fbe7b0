export const destinations = {
  chats: 'Chats',
  org: 'Organigrama',
  workboard: 'Tablón',
  more: 'Más',
  todos: 'Tareas',
  attendance: 'Asistencia',
  assistant: 'Asistente',
  systems: 'Sistemas internos',
  integrations: 'Integraciones',
  usage: 'Uso del plan',
  settings: 'Ajustes',
  admin: 'Administración',
};
