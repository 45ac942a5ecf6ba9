export const tabs = {
  apps: 'Apps',
  commitment: 'Oath',
  rewards: 'Keep',
  settings: 'Settings',
} as const;
