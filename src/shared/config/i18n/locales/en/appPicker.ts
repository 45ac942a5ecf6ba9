export const appPicker = {
  title: 'Add apps',
  search: 'Search apps',
  order: {usage: 'Most used in the last 7 days', name: 'All apps, A to Z'},
  sortByUsage: 'Most used first',
  underOneMinute: 'Under 1 min',
  notUsed: 'Not used',
  alreadyWatched: 'Already watched',
  caution: {
    phone: 'You may need it for calls',
    settings: 'You may need it to manage your phone',
  },
  delayNotice: 'To stop watching an app later, you wait {{delay}}.',
  chooseApps: 'Choose apps to add',
  add_one: 'Add {{count}} app',
  add_other: 'Add {{count}} apps',
  noMatch: {
    title: 'No matching apps',
    message: 'Check the spelling, or try part of the name.',
  },
  noApps: {
    title: 'No apps to add',
    message: 'The apps that you install will appear here.',
  },
  loadError: {
    title: 'Could not load your apps',
    message: 'Your phone did not return the list.',
  },
} as const;
