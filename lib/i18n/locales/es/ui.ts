export const ui = {
  clear: 'Borrar',
  select: 'Seleccionar',
  noMatches: 'Sin coincidencias',
  openMenu: 'Abrir menú',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Lo que has escrito no se ha guardado.',
  keepEditing: 'Seguir editando',
  loadFailed: 'No se pudo cargar',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
};
