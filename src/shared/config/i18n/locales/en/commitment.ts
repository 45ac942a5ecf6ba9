export const commitment = {
  summary: 'Tighter rules apply at once; looser ones wait.',
  delay: 'Commitment delay',
  delays: {hours24: '24 hours', hours168: '7 days', hours720: '30 days'},
  shorteningNote:
    'It stays {{current}} until your change to {{next}} takes effect.',
  lengthen: {
    title: 'Lengthen to {{delay}}?',
    message:
      'From now on, loosening any rule waits {{delay}}. So does going back to a shorter delay.',
    appliesNow: 'Applies at once',
    cancelsShortening: 'Your change to {{delay}} is cancelled',
    keepsOtherChanges: 'Other waits stay as they are',
    confirm: 'Lengthen',
  },
  shorten: {
    title: 'Shorten to {{delay}}?',
    message:
      'A shorter delay loosens your oath, so it waits too. Anything you loosen before then still waits {{delay}}.',
    replacesShortening:
      'This replaces your change to {{delay}} and starts the wait again',
    confirm: 'Shorten',
  },
  keepDelay: 'Keep {{delay}}',
  alreadyPending: 'That change is already waiting',
  pending: {
    title: 'Pending changes',
    count: '{{count}} waiting',
    remaining: 'left',
    remainingLabel: '{{duration}} left',
    transition: 'From {{from}} to {{to}}',
    takesEffect: 'Takes effect {{dateTime}}',
    cancellable: 'You can cancel until then',
    cancelLabel: 'Cancel: {{subject}}, {{change}}',
    cancelled: 'Change cancelled',
    restarted: 'Wait restarted',
    restartedReason: 'The phone’s clock was set back, so the wait began again.',
    unwatch: 'Stop watching',
    unwatchDetail: 'Its limits and curfews end',
    allData: 'Blocker Quests',
    erase: 'Erase all data',
    eraseDetail: 'Rules, history, gold and Keep',
  },
  empty: {
    title: 'No pending changes',
    message:
      'Raise a limit or stop watching an app, and it waits here for {{delay}}.',
  },
  erase: {
    title: 'Erase all data?',
    message:
      'Your rules, history, gold and Keep will be removed. Like any loosening, this waits.',
    confirmationWord: 'ERASE',
    fieldLabel: 'Type {{word}} to confirm',
    mismatch: 'Type the word {{word}} to go on.',
    confirm: 'Erase',
    dismiss: 'Keep my data',
  },
} as const;
