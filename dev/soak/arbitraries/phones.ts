import fc, {type Arbitrary} from 'fast-check';
import {SECOND_MS} from '../../../src/shared/lib/time';
import type {Faults} from '../../device';
import type {Day, DayStep} from '../day';

type Phone = Pick<Day, 'apiLevel' | 'faults'>;

const MAX_LATENESS_MS = 3 * SECOND_MS;

const commonFaults = fc.record({
  maxEventLatenessMs: fc.constantFrom(0, 0, 300, MAX_LATENESS_MS),
  duplicateEventProbability: fc.constantFrom(0, 0.3),
  swapEventProbability: fc.constantFrom(0, 0.3),
  reusesActivityClass: fc.boolean(),
  hasKeyguard: fc.boolean(),
  keepsHistoryUnshifted: fc.constantFrom(false, false, true),
  refusesServiceStarts: fc.boolean(),
  jobDelayMs: fc.constantFrom(0, 600 * SECOND_MS),
  restartsProcessForJob: fc.boolean(),
  activityStartDelayMs: fc.constantFrom(0, 400, 2 * SECOND_MS),
});

/** A hidden window together with a refused or partial activity leaves nothing to block with. */
const overlayFaults = fc.constantFrom<Partial<Faults>>(
  {},
  {refusesActivityStarts: true},
  {opensOverlayInOnePane: true},
  {hidesCoverWindow: true},
);

/** The event faults that each Android version can have. */
const androidVersion = fc.constantFrom<Phone>(
  {apiLevel: 36, faults: {}},
  {apiLevel: 36, faults: {stopDelayMs: 2 * SECOND_MS, hasLiveTile: true}},
  {apiLevel: 36, faults: {stopDelayMs: 500, resumesBehindKeyguard: true}},
  {apiLevel: 36, faults: {missingPauseProbability: 0.3}},
  {apiLevel: 36, faults: {missingCloseProbability: 0.3}},
  {apiLevel: 28, faults: {resumesBehindKeyguard: true}},
  {apiLevel: 26, faults: {}},
);

export const phone: Arbitrary<Phone> = fc
  .tuple(androidVersion, commonFaults, overlayFaults)
  .map(([{apiLevel, faults}, common, overlay]) => ({
    apiLevel,
    faults: {...common, ...overlay, ...faults},
  }));

const HOME_STEP: DayStep = {action: 'navigateHome', waitMs: 0};
const DIRECT_SWITCHES = ['openApp', 'openMainActivity'];

/** Removes from `steps` the cases in which the events of a phone with `faults` are ambiguous. */
export function adaptToPhone(
  steps: DayStep[],
  faults: Partial<Faults>,
): DayStep[] {
  return steps.flatMap((step): DayStep[] => {
    // An unclosed app behind the overlay is exactly what an overlay in the other pane records.
    if (faults.missingCloseProbability && step.action === 'openSplitScreen') {
      return [HOME_STEP];
    }
    // An unclosed app beside a newly resumed one is exactly what split screen records.
    if (
      faults.missingCloseProbability &&
      DIRECT_SWITCHES.includes(step.action)
    ) {
      return [HOME_STEP, step];
    }
    // A live tile that joins a split screen records nothing, exactly like an unclosed app.
    if (faults.hasLiveTile && step.action === 'openSplitScreen') {
      return [HOME_STEP, step];
    }
    // The pause of picture-in-picture has no stop, so it would be paired with an unrelated one.
    if (
      faults.missingPauseProbability &&
      step.action === 'enterPictureInPicture'
    ) {
      return [HOME_STEP];
    }
    // An event that is still on its way could carry the time of either clock.
    if (faults.keepsHistoryUnshifted && step.action === 'shiftClock') {
      return [
        {...HOME_STEP, waitMs: 2 * MAX_LATENESS_MS},
        {...step, waitMs: step.waitMs + 1},
      ];
    }
    return [step];
  });
}
