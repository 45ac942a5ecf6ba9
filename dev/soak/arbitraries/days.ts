import fc, {type Arbitrary} from 'fast-check';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../src/shared/lib/time';
import type {Action, Day, DayStep} from '../day';
import * as actions from './actions';
import {adaptToPhone, phone} from './phones';
import {rules, startTime, timeZone} from './values';

const waitMs = fc.oneof(
  {weight: 12, arbitrary: fc.nat(1500)},
  {weight: 10, arbitrary: fc.nat(15 * SECOND_MS)},
  {weight: 6, arbitrary: fc.nat(100 * SECOND_MS)},
  {weight: 1, arbitrary: fc.nat(6 * MINUTE_MS)},
);

function withWait(
  action: Arbitrary<Action>,
  wait: Arbitrary<number> = waitMs,
): Arbitrary<DayStep> {
  return fc.tuple(action, wait).map(([step, ms]) => ({...step, waitMs: ms}));
}

function toEpisode(step: Arbitrary<DayStep>): Arbitrary<DayStep[]> {
  return step.map(value => [value]);
}

const userStep = fc.oneof(
  {weight: 4, arbitrary: withWait(actions.openApp)},
  {weight: 4, arbitrary: withWait(actions.navigation)},
  {weight: 3, arbitrary: withWait(actions.overlayTap)},
  {weight: 1, arbitrary: withWait(actions.command)},
);

/** A few user steps between `first` and `last`, such as a kill and the restart. */
function surroundSteps(
  first: Arbitrary<Action>,
  last: Arbitrary<Action>,
): Arbitrary<DayStep[]> {
  return fc
    .tuple(withWait(first), fc.array(userStep, {maxLength: 3}), withWait(last))
    .map(([firstStep, steps, lastStep]) => [firstStep, ...steps, lastStep]);
}

const processDeath = surroundSteps(
  actions.defineAction('killProcess'),
  actions.defineAction('restartProcess'),
);

function revokePermission(
  permission: 'usage' | 'overlay',
): Arbitrary<DayStep[]> {
  return surroundSteps(
    fc.constant({action: 'setPermission', permission, isGranted: false}),
    fc.constant({action: 'setPermission', permission, isGranted: true}),
  );
}

const callFaults = surroundSteps(
  actions.callFault,
  fc.constant({action: 'setFaults', faults: {failingCallCount: 0}}),
);

const screenOff = actions.defineAction('turnScreenOff');

const disruption = fc.oneof(
  processDeath,
  surroundSteps(actions.defineAction('killProcess'), actions.clockChange).map(
    (steps): DayStep[] => [...steps, {action: 'restartProcess', waitMs: 0}],
  ),
  revokePermission('usage'),
  revokePermission('overlay'),
  callFaults,
  callFaults,
  toEpisode(withWait(actions.callFault)),
  toEpisode(withWait(actions.clockChange)),
  toEpisode(withWait(actions.reboot)),
);

function createDays(
  episode: Arbitrary<DayStep[]>,
  maxEpisodeCount: number,
): Arbitrary<Day> {
  return fc
    .record({
      steps: fc
        .array(episode, {maxLength: maxEpisodeCount, size: 'max'})
        .map(episodes => episodes.flat()),
      phone,
      rules,
      timeZone,
      startTime,
      seed: fc.nat(1000),
    })
    .map(({phone: {apiLevel, faults}, steps, ...day}) => ({
      ...day,
      apiLevel,
      faults,
      steps: adaptToPhone(steps, faults),
    }));
}

/** Spends what remains of 24 hours with the screen off, the process dead or the power off. */
function completeDay(day: Day): Day {
  const usedMs = day.steps.reduce((sum, step) => sum + step.waitMs, 0);
  const nightMs = Math.max(0, DAY_MS - usedMs);
  const nights: DayStep[][] = [
    [{action: 'turnScreenOff', waitMs: nightMs}],
    [
      {action: 'turnScreenOff', waitMs: 0},
      {action: 'killProcess', waitMs: nightMs},
    ],
    [
      {
        action: 'restartDevice',
        offDurationMs: nightMs,
        isOrderly: true,
        shiftMs: 0,
        waitMs: 0,
      },
    ],
  ];
  const night = nights[day.seed % nights.length] ?? [];
  return {...day, steps: [...day.steps, ...night]};
}

/** At least 24 hours of use, with every kind of fault. */
export const faultyDay: Arbitrary<Day> = createDays(
  fc.oneof(
    {weight: 14, arbitrary: toEpisode(userStep)},
    {weight: 3, arbitrary: disruption},
    {weight: 1, arbitrary: toEpisode(withWait(screenOff, fc.nat(3 * HOUR_MS)))},
  ),
  50,
).map(completeDay);

/** Waits that end near a commitment delay. The process is dead in the long ones, for speed. */
const longWait = fc.oneof(
  toEpisode(withWait(screenOff, fc.constantFrom(HOUR_MS, 23.9 * HOUR_MS))),
  withWait(
    actions.defineAction('killProcess'),
    fc.constantFrom(...[1, 6, 23].map(days => days * DAY_MS - MINUTE_MS)),
  ).map((step): DayStep[] => [step, {action: 'restartProcess', waitMs: 0}]),
);

const shortWaitMs = fc.nat(2 * MINUTE_MS);

/** Weeks of edits, cancellations, clock changes, kills, reboots and failed writes. */
export const commitmentPeriod: Arbitrary<Day> = createDays(
  fc.oneof(
    {weight: 4, arbitrary: toEpisode(withWait(actions.saveRule, shortWaitMs))},
    {weight: 3, arbitrary: toEpisode(withWait(actions.commitment))},
    {weight: 1, arbitrary: toEpisode(withWait(actions.command))},
    {weight: 2, arbitrary: toEpisode(withWait(actions.clockChange))},
    {weight: 2, arbitrary: toEpisode(withWait(actions.reboot))},
    {weight: 3, arbitrary: longWait},
    {
      weight: 1,
      arbitrary: fc.constant<DayStep[]>([
        {action: 'failWrites', callCount: 2, waitMs: 0},
      ]),
    },
  ),
  25,
).map(day => ({...day, faults: {...day.faults, restartsProcessForJob: false}}));

/** Several days of use with no limits, in which the user never opens Blocker Quests. */
export const unlimitedUse: Arbitrary<Day> = createDays(
  fc.oneof(
    {weight: 3, arbitrary: toEpisode(withWait(actions.openApp))},
    {weight: 3, arbitrary: toEpisode(withWait(actions.navigation))},
    {weight: 1, arbitrary: toEpisode(withWait(screenOff, fc.nat(DAY_MS)))},
  ),
  25,
).map(day => ({
  ...day,
  // The first steps cross the end of the earning hours.
  startTime: `${day.startTime.slice(0, 10)}T22:55:00`,
  rules: {},
  steps: day.steps.filter(step => step.action !== 'openMainActivity'),
}));
