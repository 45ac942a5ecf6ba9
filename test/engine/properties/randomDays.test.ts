import {faultyDay} from '../../../dev/soak/arbitraries/days';
import {
  GoldInvariant,
  LockInvariant,
  OverlayInvariant,
  UsageInvariant,
} from '../../../dev/soak/invariants';
import {
  checkInvariants,
  PROPERTY_TIMEOUT_MS,
  silenceInjectedErrors,
} from './checkProperty';

jest.setTimeout(PROPERTY_TIMEOUT_MS);
silenceInjectedErrors();

describe('over random days with faults', () => {
  it('every second of use counts once, and never exceeds elapsed time', () =>
    checkInvariants(faultyDay, [UsageInvariant], {seed: 1, numRuns: 12}));

  it('the overlay covers a blocked app within 1 s, and nothing else', () =>
    checkInvariants(faultyDay, [OverlayInvariant], {seed: 2, numRuns: 12}));

  it('a lock never ends early', () =>
    checkInvariants(faultyDay, [LockInvariant], {seed: 3, numRuns: 12}));

  it('gold never falls except by a purchase', () =>
    checkInvariants(faultyDay, [GoldInvariant], {seed: 4, numRuns: 12}));
});
