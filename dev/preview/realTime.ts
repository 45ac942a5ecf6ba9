import type {SimulatedDevice} from '../device';
import {Observable} from './observable';

const TICK_INTERVAL_MS = 100;

export const isTimeFrozen = new Observable(false);

/** Advances the virtual time of `device` along with real time. Returns the function that stops it. */
export function followRealTime(device: SimulatedDevice): () => void {
  let lastTickMs = Date.now();
  const intervalId = setInterval(() => {
    const nowMs = Date.now();
    if (!isTimeFrozen.getValue()) {
      device.advanceTime(Math.max(0, nowMs - lastTickMs));
    }
    lastTickMs = nowMs;
  }, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
