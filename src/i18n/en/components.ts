export const components = {
  loading: 'Loading',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  clearSearch: 'Clear search',
  clearFilter: 'Remove filter: {{label}}',
  changeSign: 'Switch between positive and negative',
  choose: 'Choose',
  noResults: 'Nothing matches your search.',
  step: 'Step {{number}} of {{total}}: {{label}}',
  errorTitle: 'This could not be loaded',
  errorMessage: 'Your saved data is untouched.',
};
