export const overlay = {
  home: 'Home',
  usedOfLimit: '{{usedMin}} of {{limit}}',
  curfew: 'Curfew',
  titles: {
    limit: 'Halt, friend.',
    extensionOver: 'Time is up, friend.',
    curfew: 'The gate is shut.',
  },
  limits: {sitting: 'sitting limit', daily: 'daily cap'},
  reasons: {
    limit: 'You have reached your <strong>{{limit}} {{name}}</strong>.',
    curfew: 'Your <strong>curfew runs until {{end}}</strong>.',
    endlessCurfew: 'Your <strong>curfew runs all day, every day</strong>.',
    limitRenewed:
      'You are within your <strong>{{limit}} {{name}}</strong> again.',
    limitRemoved: 'Your <strong>{{name}}</strong> has been lifted.',
    curfewEnded: 'Your <strong>curfew</strong> has ended.',
  },
  notes: {
    invitation: 'Will you take a quest?',
    curfew: 'It allows no extra minutes.',
    alsoCurfew: 'Your curfew allows no extra minutes.',
    extensionOver: 'Your five extra minutes are over.',
    extensionUsedToday: 'You have had today’s extra minutes.',
    lockStillDue: 'The extra minutes still end in a lock.',
  },
  actions: {
    accept: 'Accept the quest',
    acceptCaption: 'Solve it and choose how long the lock lasts',
    extend: 'Five more minutes',
    extendCaption: 'Once, then it locks',
    refuse: 'Refuse',
    refuseCaption: 'Locks it for 1 to 3 h',
  },
  leaving: {
    noLock: 'Leaving adds no lock.',
    shortLock: 'Leaving locks it for 15 min.',
    knightLock: 'Leaving counts as refusing.',
  },
  outlasting: {
    daily: 'Your daily cap lasts longer, until midnight.',
    curfew: 'Your curfew lasts longer, until {{end}}.',
    endlessCurfew: 'Your curfew lasts longer: all day, every day.',
  },
  locked: {
    timeLeft: 'Time left',
    until: 'Locked until {{time}}',
    causes: {
      manual: 'You chose {{duration}} with Lock now. I will mind the gate.',
      chosen: 'You chose {{duration}}. I will mind the gate.',
      refused: 'No quest this time, so I chose {{duration}}.',
      failed: 'The quest went unsolved, so I chose {{duration}}.',
      leftUnanswered: 'You left without an answer, so I chose {{duration}}.',
      leftUnchosen:
        'You left before a lock was chosen, so it is the shortest: {{duration}}.',
    },
    openBlock: 'The quest that you left may keep it locked for longer.',
    gold: 'Time away earns gold',
    goldLater: 'From {{time}}, time away earns gold',
  },
  failed: {
    title: 'A fair attempt.',
    answer: 'The answer was <strong>{{answer}}</strong>.',
    sequence: 'The order was',
    knightChose: 'The knight chose',
  },
} as const;
