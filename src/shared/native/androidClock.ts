import type {Clock} from '../device';
import NativeClock from './specs/NativeClock';

export function createAndroidClock(): Clock {
  return {
    readClock: () => NativeClock.readClock(),
    getUtcOffsetMin: epochMs => NativeClock.getUtcOffsetMin(epochMs),
  };
}
