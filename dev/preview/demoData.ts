import {
  answerQuest,
  acceptQuest,
  chooseLockDuration,
} from '../../src/features/Quest/model';
import {buyItem} from '../../src/features/Rewards/model';
import {saveRule} from '../../src/features/RuleEditing/model';
import {MINUTE_MS} from '../../src/shared/lib/time';
import {createSeededRandom} from '../device';
import {createHarness, type PhoneHarness, type PhoneSetup} from '../harness';
import {FICTIONAL_APPS, type FictionalApp} from './fictionalApps';

const {bazaar, chatter, clips, forum, gemRush, headlines, pixgram, tube} =
  FICTIONAL_APPS;

/** The demo ends at 14:05 on Tuesday 12 January 2027. */
const START_TIME = '2026-12-21T07:30:00';
const PAST_DAY_COUNT = 22;

const RULES: PhoneSetup['watchedApps'] = {
  [clips.packageName]: {sittingLimitMin: 15, dailyCapMin: 30},
  [chatter.packageName]: {sittingLimitMin: 10, dailyCapMin: 60},
  [pixgram.packageName]: {sittingLimitMin: 10, dailyCapMin: 30},
  [tube.packageName]: {
    sittingLimitMin: 20,
    dailyCapMin: 45,
    curfews: [{start: '09:00', end: '17:00', days: [1, 2, 3, 4, 5]}],
  },
};

const ITEM_IDS = [
  'oak-shield',
  'iron-sword',
  'kite-shield',
  'hound',
  'hall-1',
  'hall-2',
  'hall-3',
  'hall-4',
  'hall-5',
  'hall-6',
];

type Session = [startTime: string, app: FictionalApp, durationMin: number];

/** The longest form of each session. None reaches a limit. */
const DAILY_SESSIONS: Session[] = [
  ['07:35', chatter, 9],
  ['07:50', headlines, 22],
  ['08:20', tube, 19],
  ['11:00', pixgram, 9],
  ['12:10', chatter, 9],
  ['12:25', clips, 14],
  ['12:45', forum, 40],
  ['15:00', chatter, 9],
  ['15:30', pixgram, 9],
  ['16:00', gemRush, 55],
  ['17:10', chatter, 9],
  ['17:25', tube, 19],
  ['17:50', bazaar, 12],
  ['18:10', chatter, 9],
  ['18:25', pixgram, 9],
];

async function advanceToTime(
  {device}: PhoneHarness,
  timeOfDay: string,
): Promise<void> {
  const today = device.getState().localTime.slice(0, 10);
  await device.advanceTime(
    device.parseLocalTime(`${today}T${timeOfDay}`) - device.getWallMs(),
  );
}

/** The process is dead meanwhile: catching up from the event history is far quicker than polling. */
async function simulateSessions(
  harness: PhoneHarness,
  sessions: Session[],
): Promise<void> {
  await harness.device.killProcess();
  for (const [startTime, app, durationMin] of sessions) {
    await harness.device.navigateHome();
    await advanceToTime(harness, startTime);
    await harness.spendTimeInApp(app.packageName, durationMin * MINUTE_MS);
  }
  await harness.device.restartProcess();
}

/** Stays in Clips up to its sitting limit, solves the quest and chooses a 30-minute lock. */
async function simulateQuest(
  harness: PhoneHarness,
  startTime: string,
): Promise<void> {
  await simulateSessions(harness, [[startTime, clips, 15]]);
  await harness.dispatch(acceptQuest());
  await harness.dispatch(answerQuest(harness.getQuestSolution()));
  await harness.dispatch(chooseLockDuration(30));
}

async function simulatePastDays(harness: PhoneHarness): Promise<void> {
  const random = createSeededRandom(1);
  for (let dayIndex = 0; dayIndex < PAST_DAY_COUNT; dayIndex++) {
    // Use falls over the weeks, with some noise.
    const share = 1 - 0.25 * (dayIndex / PAST_DAY_COUNT) - 0.3 * random();
    await simulateSessions(
      harness,
      DAILY_SESSIONS.map(([startTime, app, durationMin]) => [
        startTime,
        app,
        Math.round(durationMin * share),
      ]),
    );
    if (dayIndex % 3 !== 2) {
      await simulateQuest(harness, '18:50');
    }
    if (dayIndex === PAST_DAY_COUNT - 1) {
      await harness.dispatch(
        saveRule(chatter.packageName, {sittingLimitMin: 20}),
      );
    }
    await harness.device.navigateHome();
    await harness.device.killProcess();
    await harness.device.advanceTime(8 * 60 * MINUTE_MS);
  }
}

async function simulateToday(harness: PhoneHarness): Promise<void> {
  await simulateSessions(harness, [
    ['07:35', chatter, 8],
    ['08:20', tube, 12],
    ['09:30', chatter, 7],
    ['10:08', clips, 12],
  ]);
  await harness.dispatch(saveRule(clips.packageName, {dailyCapMin: 60}));
  await simulateSessions(harness, [
    ['11:00', pixgram, 9],
    ['12:10', chatter, 5],
  ]);
  await simulateQuest(harness, '13:45');
  await simulateSessions(harness, [['14:01', chatter, 4]]);
}

/** Makes three weeks of history by using the real app, so it knows nothing of the storage format. */
export async function createDemoHarness(
  setup: PhoneSetup,
): Promise<PhoneHarness> {
  const harness = await createHarness({
    ...setup,
    startTime: START_TIME,
    watchedApps: RULES,
  });
  await simulatePastDays(harness);
  await simulateToday(harness);
  await harness.device.openMainActivity();
  for (const itemId of ITEM_IDS) {
    await harness.dispatch(buyItem(itemId));
  }
  return harness;
}
