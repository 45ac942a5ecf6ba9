import fc from 'fast-check';
import {DayRun} from '../../../dev/soak/DayRun';

/** Leaves time to shrink a failing day. */
export const PROPERTY_TIMEOUT_MS = 600_000;

/** The app logs each injected fault. `DayRun` fails on any other error. */
export function silenceInjectedErrors() {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
}

export function checkInvariants(dayArbitrary, invariants, {seed, numRuns}) {
  return fc.assert(
    fc.asyncProperty(dayArbitrary, day => new DayRun(day).runDay(invariants)),
    {seed, numRuns, unbiased: true},
  );
}
