export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  continue: 'Continue',
  skip: 'Not now',
  intro: {
    title: 'Set a limit.\nYour knight keeps it.',
    block: {
      title: 'A block, not a warning',
      description: 'At your limit, a short quest, then a lock.',
    },
    commitment: {
      title: 'Your rules hold',
      description: 'Tighten them at once. Loosening waits.',
    },
    rewards: {
      title: 'Time away earns gold',
      description: 'Spend it to rebuild the Great Hall.',
    },
    begin: 'Begin',
    privacy: 'No account. No network. No adverts.',
  },
  usage: {
    title: 'Your knight sees\nhow long, never what.',
    message: 'Allow usage access so he can keep time.',
    visibleData: 'Minutes each app is on screen',
    hiddenData: 'Never messages, videos or typing',
    granted: 'Usage access is granted',
    footnote: 'Your usage never leaves this phone.',
  },
  overlay: {
    title: 'Let him step in\nwhen time is up.',
    message:
      'Drawing over other apps lets him stand in front of one. He appears only to block.',
    footnote: 'These two are all he needs.',
  },
} as const;
