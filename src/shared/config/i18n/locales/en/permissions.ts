export const permissions = {
  names: {usage: 'Usage access', overlay: 'Draw over other apps'},
  granted: 'Granted',
  missing: 'Missing',
  grant: 'Grant',
  openSettings: 'Open settings',
  banner: {
    title: 'Blocking has stopped',
    usage: 'Usage access is off, so time cannot be counted.',
    overlay: 'Drawing over other apps is off, so the knight cannot step in.',
    both: 'Usage access and drawing over other apps are both off.',
  },
  disabledSwitch: {
    title: 'Is the switch greyed out?',
    message:
      'Android restricts this switch for apps installed from outside a store. To unlock it:',
    tapSwitch: 'Tap the greyed-out switch once, and close the message.',
    openAppInfo: 'Touch and hold the Blocker Quests icon, then tap App info.',
    allowRestricted: 'Tap the three dots, then “Allow restricted settings”.',
    enableSwitch: 'Open settings again and turn the switch on.',
  },
  noSettingsScreen: {
    title: 'Settings did not open',
    message: 'This phone has no shortcut to that page. You can still reach it:',
    openSettingsApp: 'Open your phone’s Settings app.',
    usage: 'Search for “Usage access”.',
    overlay: 'Search for “Display over other apps” or “Appear on top”.',
    enableSwitch: 'Choose Blocker Quests and turn the switch on.',
  },
  notice: {
    title: 'Notice if blocking stops',
    description: 'Optional. One notice when a permission is turned off.',
    allow: 'Allow',
    allowed: 'Allowed',
    requestFailed:
      'Could not ask. Allow notifications in your phone’s Settings.',
  },
} as const;
