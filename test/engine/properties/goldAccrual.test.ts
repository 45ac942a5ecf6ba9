import fc from 'fast-check';
import {unlimitedUse} from '../../../dev/soak/arbitraries/days';
import {DayRun} from '../../../dev/soak/DayRun';
import {PROPERTY_TIMEOUT_MS} from './checkProperty';

/** Longer than an event can be late, so that no write falls between an event and its arrival. */
const QUIET_MS = 6000;

/** Returns the final wallet. The engine runs throughout, or only after the steps at `runIndexes`. */
async function getFinalWallet(day, runIndexes = null) {
  const steps = day.steps.flatMap((step, index) =>
    runIndexes?.includes(index) && step.waitMs >= QUIET_MS
      ? [
          step,
          {action: 'restartProcess', waitMs: 0},
          {action: 'killProcess', waitMs: 0},
        ]
      : [step],
  );
  const run = new DayRun({
    ...day,
    faults: {...day.faults, restartsProcessForJob: false},
    steps: runIndexes ? [{action: 'killProcess', waitMs: 0}, ...steps] : steps,
  });
  await run.runDay([]);
  await run.device.openMainActivity();
  return run.harness.getState().wallet;
}

it(
  'earns the same gold, to the millisecond of remainder, however often the engine runs',
  () =>
    fc.assert(
      fc.asyncProperty(
        unlimitedUse,
        fc.array(fc.nat(25), {maxLength: 5}),
        async (day, runIndexes) => {
          expect(await getFinalWallet(day, runIndexes)).toEqual(
            await getFinalWallet(day),
          );
        },
      ),
      {seed: 1, numRuns: 15, unbiased: true},
    ),
  PROPERTY_TIMEOUT_MS,
);
