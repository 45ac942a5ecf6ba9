export const settings = {
  status: {
    running: 'Blocking is running',
    missingPermission: 'Blocking is off',
    noApps: 'Nothing to block yet',
    serviceStopped: 'Blocking is not running',
    appCount_one: 'Watching {{count}} app',
    appCount_other: 'Watching {{count}} apps',
    missingPermissionDetail: 'A permission is missing',
    noAppsDetail: 'No app is watched',
    serviceStoppedDetail: 'Android has stopped it',
  },
  serviceStopped: {
    title: 'Limits may not hold',
    message:
      'Android is keeping Blocker Quests from running in the background. Battery guidance, below, shows how to allow it.',
  },
  battery: {
    title: 'Battery guidance',
    message:
      'Some phones stop background apps to save power, and blocking stops with them. To keep it running:',
    findApp:
      'Open the battery settings and find Blocker Quests. You may need to show all apps.',
    allowBackground: 'Choose “Unrestricted” or “Don’t optimise”.',
    allowAutostart:
      'If your phone has a list for autostart or never-sleeping apps, add Blocker Quests to it.',
    manualPath:
      'In your phone’s Settings app, go to Apps, Blocker Quests, Battery.',
  },
  difficulty: {
    title: 'Quest difficulty',
    easy: 'Easy',
    normal: 'Normal',
  },
  privacy: {
    title: 'Everything stays on this phone',
    description:
      'No account, no adverts, no network. Uninstalling removes it all.',
  },
  about: {
    title: 'Version and licences',
    modalTitle: 'About',
    appName: 'Blocker Quests',
    version: 'Version {{version}}',
    fonts: 'Fonts',
    libraries: 'Libraries',
  },
} as const;
