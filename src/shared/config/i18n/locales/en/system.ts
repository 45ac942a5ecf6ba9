/** Text that Android draws outside the React roots. */
export const system = {
  coverWindow: {
    title: '{{app}} is blocked',
    home: 'Home',
    open: 'Meet the knight',
    openHint: 'If he does not appear, open Blocker Quests.',
  },
  notice: {
    channelName: 'Lost permissions',
    title: 'Blocking has stopped',
    usage: 'Usage access is off. Open Blocker Quests to turn it on again.',
    overlay:
      'Drawing over other apps is off. Open Blocker Quests to turn it on again.',
  },
} as const;
