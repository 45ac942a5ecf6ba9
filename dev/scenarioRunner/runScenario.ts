import {ZodError} from 'zod/v3';
import {AppHarness} from './AppHarness';
import {findMismatch} from './findMismatch';
import {performStep} from './performStep';
import {readSnapshot} from './readSnapshot';
import {scenarioSchema, stepSchema} from './scenarioSchema';

export function describeError(error: unknown): string {
  if (error instanceof ZodError) {
    return error.issues
      .map(({path, message}) => [...path, message].join(': '))
      .join('; ');
  }
  return error instanceof Error ? error.message : String(error);
}

async function runStep(
  harness: AppHarness,
  input: unknown,
): Promise<string | null> {
  const parsed = stepSchema.safeParse(input);
  if (!parsed.success) {
    const isUnknownAction =
      parsed.error.issues[0]?.code === 'invalid_union_discriminator';
    return isUnknownAction
      ? `unknown action in ${JSON.stringify(input)}`
      : describeError(parsed.error);
  }
  const step = parsed.data;
  if (step.action === 'expectState') {
    return findMismatch(step.expected, readSnapshot(harness));
  }
  return performStep(harness, step).then(() => null, describeError);
}

/** Resolves with the failure, or with null when the scenario passes. */
export async function runScenario(input: unknown): Promise<string | null> {
  const {timeZone, startTime, gold, steps} = scenarioSchema.parse(input);
  const harness = new AppHarness({timeZone, startTime});
  await harness.startOnboarded(gold);
  for (const [index, step] of steps.entries()) {
    const failure = await runStep(harness, step);
    if (failure) {
      return `step ${index}: ${failure}`;
    }
  }
  return null;
}
