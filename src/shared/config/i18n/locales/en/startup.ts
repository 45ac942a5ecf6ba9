export const startup = {
  unreadable: {
    title: 'Some data was lost',
    message: 'It was damaged and could not be read.',
    lost: 'Lost',
    kept: 'Kept',
    continue: 'Continue',
    categories: {
      apps: {name: 'Watched apps', advice: 'Add them again in the Apps tab.'},
      rules: {
        name: 'Limits and curfews',
        advice: 'Set them again in the Apps tab. Until then, no limit applies.',
      },
      locks: {
        name: 'Locks and sittings',
        advice: 'One that was running may have ended early.',
      },
      pendingChanges: {
        name: 'Pending changes',
        advice: 'Ask for them again. Their wait starts afresh.',
      },
      settings: {
        name: 'Delay and difficulty',
        advice:
          'Choose them again in Oath and Settings, after the introduction.',
      },
      history: {
        name: 'History',
        advice: 'Some of it is missing. New use is counted as usual.',
      },
      gold: {name: 'Gold', advice: 'Time away earns more, as before.'},
      inventory: {
        name: 'Your Keep',
        advice: 'Arms, pets and the hall start afresh.',
      },
      internal: {
        name: 'The app’s own notes',
        advice:
          'They have been rebuilt. A lock or a wait may run longer, once.',
      },
    },
  },
  newerVersion: {
    title: 'This version is too old for your data',
    message:
      'A newer version of Blocker Quests saved it. Nothing has been changed, and nothing is blocked for now.',
    update:
      'Install the latest version over this one. Uninstalling would remove your data.',
    reopen: 'Open it, and your rules and Keep carry on.',
    footnote:
      'To start afresh instead, clear this app’s storage in your phone’s Settings.',
  },
  readFailed: {
    title: 'Your data did not open',
    message:
      'Nothing has been changed, but nothing is blocked until it opens. If trying again does not help, free some space and restart the phone.',
    retryFailed: 'It still did not open',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message:
      'This screen could not be shown. Your data is safe, and your limits still hold.',
    restart: 'Restart',
    home: 'Home',
  },
} as const;
