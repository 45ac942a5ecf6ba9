export const tabs = {
  apps: 'Apps',
  commitment: 'Oath',
  rewards: 'Keep',
  settings: 'Settings',
  withPendingChanges_one: '{{title}}, {{count}} pending change',
  withPendingChanges_other: '{{title}}, {{count}} pending changes',
} as const;
