export const lockNow = {
  title: 'Lock now',
  subtitle: 'Clear the way for study or deep work.',
  apps: 'Apps',
  allSelected: 'All {{total}}',
  someSelected: '{{selected}} of {{total}}',
  selectAllLabel: 'All apps, {{selected}} of {{total}} chosen',
  moreCount: '+{{count}}',
  showAll: 'Show all',
  duration: 'For how long',
  irreversible: 'This cannot be undone.',
  longerLocks_one: '{{count}} app is already locked for longer, and stays so.',
  longerLocks_other:
    '{{count}} apps are already locked for longer, and stay so.',
  blockingStopped: {
    title: 'Blocking has stopped',
    message: 'A lock holds only once both permissions are granted.',
  },
  chooseApps: 'Choose apps to lock',
  confirm_one: 'Lock {{count}} app until {{end}}',
  confirm_other: 'Lock {{count}} apps until {{end}}',
  running_one: '{{count}} app locked',
  running_other: '{{count}} apps locked',
} as const;
