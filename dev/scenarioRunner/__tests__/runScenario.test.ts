import {runScenario} from '../runScenario';

function runSteps(...steps) {
  return runScenario({
    title: 'test',
    timeZone: 'UTC',
    startTime: '2027-01-11T09:00:00',
    gold: 5,
    steps,
  });
}

function runExpectation(expected) {
  return runSteps({action: 'expectState', expected});
}

describe('runScenario', () => {
  it('passes a value inside a range', async () => {
    expect(await runExpectation({gold: {min: 5, max: 6}})).toBeNull();
  });

  it('reports the step, the path and both values of a mismatch', async () => {
    expect(await runExpectation({apps: {video: {status: 'locked'}}})).toBe(
      'step 0: apps.video.status expected "locked", received "free"',
    );
  });

  it('fails an array of another length', async () => {
    expect(await runExpectation({pendingChanges: [{}]})).toBe(
      'step 0: pendingChanges expected [{}], received []',
    );
  });

  it('names an unknown expected field', async () => {
    expect(await runExpectation({silver: 1})).toBe(
      'step 0: unknown field silver',
    );
  });

  it('names an unknown action', async () => {
    expect(await runSteps({action: 'shakePhone'})).toBe(
      'step 0: unknown action in {"action":"shakePhone"}',
    );
  });

  it('names an unknown field of an action', async () => {
    expect(await runSteps({action: 'navigateHome', speed: 2})).toBe(
      "step 0: Unrecognized key(s) in object: 'speed'",
    );
  });
});
