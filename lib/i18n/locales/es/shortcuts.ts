export const shortcuts = {
  title: 'Atajos de teclado',
  search: 'Buscar',
  nextUnreadRoom: 'Abrir el siguiente chat sin leer',
  editLastMessage: 'Editar mi último mensaje',
  closePane: 'Cerrar el hilo, los detalles o la búsqueda',
  showShortcuts: 'Mostrar esta lista',
  noUnreadRoom: 'No hay más chats sin leer',
  previousRoom: 'Abrir el chat anterior',
  nextRoom: 'Abrir el chat siguiente',
};
