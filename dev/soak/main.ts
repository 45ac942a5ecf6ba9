import {parseArgs} from 'node:util';
import fc from 'fast-check';
import {faultyDay} from './arbitraries/days';
import {DayRun} from './DayRun';
import * as invariants from './invariants';

const PROGRESS_INTERVAL = 250;

async function runSoak(): Promise<void> {
  const {values} = parseArgs({
    options: {
      days: {type: 'string', default: '10000'},
      seed: {type: 'string', default: '1'},
      shrink: {type: 'boolean', default: false},
    },
  });
  const [numRuns, seed] = [Number(values.days), Number(values.seed)];
  if (!Number.isInteger(numRuns) || numRuns < 1 || !Number.isInteger(seed)) {
    throw new Error('--days must be a positive integer, and --seed an integer');
  }
  // The app logs each injected fault. `DayRun` fails on any other error.
  console.error = () => undefined;

  let runCount = 0;
  const details = await fc.check(
    fc.asyncProperty(faultyDay, async day => {
      await new DayRun(day).runDay(Object.values(invariants));
      runCount += 1;
      if (runCount % PROGRESS_INTERVAL === 0) {
        console.log(`${runCount} runs passed`);
      }
    }),
    // Shrinking a day can take thousands of runs.
    {numRuns, seed, unbiased: true, endOnFailure: !values.shrink},
  );
  if (details.failed) {
    console.log(`FAIL day ${details.numRuns}: ${details.errorInstance}`);
    console.log(JSON.stringify(details.counterexample?.[0]));
    process.exitCode = 1;
  } else {
    console.log(`PASS ${details.numRuns} days, seed ${seed}`);
  }
}

runSoak().catch((error: Error) => {
  console.log(error.message);
  process.exitCode = 1;
});
