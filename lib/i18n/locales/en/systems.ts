export const systems = {
  emptyTitle: 'No internal systems yet',
  emptyMessage: 'Admins can add links to payroll, expenses and other company systems.',
  manageLinks: 'Manage links',
  openFailed: 'No browser could open this link.',
};
