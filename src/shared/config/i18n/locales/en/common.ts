export const common = {
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  couldNotSave: 'Could not save',
  done: 'Done',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
} as const;
