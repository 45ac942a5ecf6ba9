import {commitmentPeriod} from '../../../dev/soak/arbitraries/days';
import {
  DelayInvariant,
  GoldInvariant,
  LockInvariant,
  LooseningInvariant,
} from '../../../dev/soak/invariants';
import {checkInvariants, PROPERTY_TIMEOUT_MS} from './checkProperty';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

describe('over edits, cancellations, clock changes and reboots', () => {
  it('no pending change applies before its delay has elapsed', () =>
    checkInvariants(commitmentPeriod, [DelayInvariant], {
      seed: 1,
      numRuns: 12,
    }));

  it('nothing gets looser except through an applied change', () =>
    checkInvariants(commitmentPeriod, [LooseningInvariant], {
      seed: 2,
      numRuns: 12,
    }));

  it('only an unwatch or an erase takes away a lock or gold', () =>
    checkInvariants(commitmentPeriod, [LockInvariant, GoldInvariant], {
      seed: 3,
      numRuns: 8,
    }));
});
