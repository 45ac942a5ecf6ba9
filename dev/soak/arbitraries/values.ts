import fc, {type Arbitrary} from 'fast-check';
import type {CurfewWindow, RuleEdit} from '../../../src/entities/Rule';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/shared/lib/time';
import {WATCHED_APP_NAMES} from '../day';
import {CURFEW_STEP_MS} from '../invariants/curfewOracle';

export const watchedAppName = fc.constantFrom(...WATCHED_APP_NAMES);
export const appName = fc.constantFrom(...WATCHED_APP_NAMES, 'notes');

export const timeZone = fc.constantFrom(
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'America/Santiago',
);

/** Ordinary days, the end of a week, and the daylight saving changes of the zones above. */
export const startTime = fc.constantFrom(
  '2027-01-11T09:00:00',
  '2027-01-11T21:50:00',
  '2027-01-16T23:50:00',
  '2027-03-14T01:50:00',
  '2027-03-28T01:50:00',
  '2027-04-03T23:50:00',
  '2027-09-04T23:50:00',
  '2027-10-31T01:50:00',
);

export const clockShiftMs = fc
  .tuple(
    fc.constantFrom(20_000, 5 * MINUTE_MS, HOUR_MS, DAY_MS, 400 * DAY_MS),
    fc.constantFrom(1, -1),
  )
  .map(([shiftMs, sign]) => shiftMs * sign);

const timeOfDay = fc
  .nat(DAY_MS / CURFEW_STEP_MS - 1)
  .map(index => new Date(index * CURFEW_STEP_MS).toISOString().slice(11, 16));

const curfewWindow: Arbitrary<CurfewWindow> = fc.record({
  start: timeOfDay,
  end: timeOfDay,
  days: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
});

export const ruleEdit: Arbitrary<RuleEdit> = fc.record(
  {
    sittingLimitMin: fc.option(fc.integer({min: 1, max: 2})),
    dailyCapMin: fc.option(fc.integer({min: 1, max: 5})),
    curfews: fc.array(curfewWindow, {maxLength: 2}),
  },
  {requiredKeys: []},
);

export const rules = fc.record({
  video: ruleEdit,
  chat: ruleEdit,
  game: ruleEdit,
});
