export const tour = {
  title: 'Guided tour',
  step: 'Step {{number}} of {{total}}',
  skip: 'Skip',
  next: 'Next',
  finish: 'Get started',
  tabs: {
    title: 'Find your way',
    message:
      'The Dashboard sums up the year and the Journal lists every entry. Reports compares years; Wealth holds your home, loans and accounts.',
  },
  filters: {
    title: 'Find any entry',
    message: 'Filter by bank, account, year or month, or search for a word, a date or an amount.',
  },
  import: {
    title: 'Import a statement',
    message:
      'Pick an OFX or CSV file from your bank. You check every row first, and duplicates are left out.',
  },
  classify: {
    title: 'Classify as you go',
    message:
      'Imported rows wait at the top of the Journal for a category. Foyer suggests one, and remembers your choice for next time.',
  },
  lock: {
    title: 'Lock a finished year',
    message:
      'Once a year is checked, lock it so that nothing in it changes by accident. Unlocking takes your password.',
  },
  backup: {
    title: 'Back up every month',
    message:
      'This device holds the only copy of your books. Export an encrypted backup from Settings, and keep it somewhere else.',
  },
};
