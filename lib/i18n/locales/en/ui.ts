export const ui = {
  clear: 'Clear',
  select: 'Select',
  noMatches: 'No matches',
  openMenu: 'Open menu',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you entered has not been saved.',
  keepEditing: 'Keep editing',
  loadFailed: 'This could not be loaded',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
};
