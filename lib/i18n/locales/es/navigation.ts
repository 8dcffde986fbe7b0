export const navigation = {
  mainMenu: 'Menú principal',
  account: 'Cuenta',
  myProfile: 'Mi perfil',
  switchWorkspace: 'Cambiar a {{name}}',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión en Madang?',
  signOutMessage:
    'Se borrarán los borradores y los mensajes sin enviar de este dispositivo. Lo que ya enviaste se conserva.',
  notFoundTitle: 'Esta página no existe',
  notFoundMessage: 'Puede que el enlace esté mal escrito o anticuado.',
  goHome: 'Ir a Chats',
  crashTitle: 'No se pudo mostrar esta pantalla',
  crashMessage: 'Recarga para continuar. Tus borradores y mensajes sin enviar se conservan.',
  reload: 'Recargar',
  updateReady: 'Hay una nueva versión de Madang.',
};
