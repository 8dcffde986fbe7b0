export const devices = {
  title: 'Dispositivos conectados',
  introduction: 'Cierra la sesión de cualquier dispositivo perdido o que no reconozcas.',
  current: 'Este dispositivo',
  unknown: 'Dispositivo desconocido',
  lastActive: 'Última actividad: {{time}}',
  signedIn: 'Sesión iniciada: {{date}}',
  signOutTitle: '¿Cerrar la sesión de {{name}}?',
  signOutMessage:
    'El dispositivo pierde el acceso de inmediato. Cuando vuelva a conectarse, borrará sus chats guardados, borradores y mensajes sin enviar.',
  emptyTitle: 'No hay dispositivos conectados',
  emptyMessage: 'Los dispositivos aparecerán aquí cuando este miembro inicie sesión.',
};
