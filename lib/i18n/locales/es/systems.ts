export const systems = {
  emptyTitle: 'Aún no hay sistemas internos',
  emptyMessage: 'Los administradores pueden añadir enlaces a nóminas, gastos y otros sistemas de la empresa.',
  manageLinks: 'Gestionar enlaces',
  openFailed: 'Ningún navegador pudo abrir este enlace.',
};
