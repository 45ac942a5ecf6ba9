import {DAY_MS, MINUTE_MS} from '../../src/shared/lib/time';
import type {AppSession, SimulatedDevice} from '../device';
import {FICTIONAL_APPS, type FictionalApp} from './fictionalApps';

const DAILY_USE_MIN: [FictionalApp, number][] = [
  [FICTIONAL_APPS.chatter, 49],
  [FICTIONAL_APPS.gemRush, 44],
  [FICTIONAL_APPS.forum, 32],
  [FICTIONAL_APPS.clips, 29],
  [FICTIONAL_APPS.tube, 26],
  [FICTIONAL_APPS.pixgram, 21],
  [FICTIONAL_APPS.headlines, 18],
  [FICTIONAL_APPS.bazaar, 10],
  [FICTIONAL_APPS.phone, 7],
];

const DAY_COUNT = 7;

/** Gives the phone a week of use up to yesterday, which the app picker ranks by. */
export function seedUsageHistory(device: SimulatedDevice): void {
  const today = device.getState().localTime.slice(0, 10);
  const todayAt17Ms = device.parseLocalTime(`${today}T17:00`);
  const sessions: AppSession[] = [];
  for (let dayOffset = DAY_COUNT; dayOffset > 0; dayOffset--) {
    let startMs = todayAt17Ms - dayOffset * DAY_MS;
    for (const [{packageName}, usedMin] of DAILY_USE_MIN) {
      sessions.push({packageName, startMs, durationMs: usedMin * MINUTE_MS});
      startMs += (usedMin + 1) * MINUTE_MS;
    }
  }
  device.seedAppSessions(sessions);
}
