import fc, {type Arbitrary} from 'fast-check';
import type {LockDuration} from '../../../src/entities/Lock';
import {HOUR_MS, MINUTE_MS} from '../../../src/shared/lib/time';
import type {Faults} from '../../device';
import type {Action} from '../day';
import {
  appName,
  clockShiftMs,
  ruleEdit,
  timeZone,
  watchedAppName,
} from './values';

/** The device methods that the engine calls in a run. */
export const ENGINE_CALL_NAMES = [
  'readClock',
  'getUtcOffsetMin',
  'hasUsageAccess',
  'hasOverlay',
  'readDeviceStatus',
  'getForegroundEvents',
  'setPollInterval',
  'readOverlayStatus',
  'showBlockOverlay',
  'hideCoverWindow',
  'hideBlockOverlay',
  'scheduleTimer',
  'cancelTimer',
  'isMonitoring',
  'startMonitoring',
  'scheduleMaintenanceTask',
  'listKeys',
  'readItems',
  'writeItems',
  'triggerFeedback',
  'postPermissionNotice',
  'cancelPermissionNotice',
] as const;

/** Builds the arbitrary of one action from the arbitraries of its fields. */
export function defineAction<Name extends Action['action'], Fields>(
  action: Name,
  fields?: {[Key in keyof Fields]: Arbitrary<Fields[Key]>},
): Arbitrary<{action: Name} & Fields> {
  return fc
    .record({...fields})
    .map(values => ({action, ...(values as Fields)}));
}

export const openApp = defineAction('openApp', {app: appName});

export const navigation: Arbitrary<Action> = fc.oneof(
  defineAction('navigateHome'),
  defineAction('openMainActivity'),
  defineAction('openRecents'),
  defineAction('closeRecents'),
  defineAction('switchActivity', {app: watchedAppName}),
  defineAction('enterPictureInPicture', {app: watchedAppName}),
  defineAction('openSplitScreen', {
    apps: fc.tuple(appName, appName).filter(([a, b]) => a !== b),
  }),
  defineAction('turnScreenOff'),
  defineAction('startScreenSaver'),
  defineAction('turnScreenOn'),
  defineAction('unlockScreen'),
);

export const overlayTap: Arbitrary<Action> = fc.oneof(
  defineAction('startExtension'),
  defineAction('acceptQuest'),
  defineAction('answerQuest', {isCorrect: fc.boolean()}),
  defineAction('chooseLockDuration', {
    lockDuration: fc.constantFrom<LockDuration>(15, 'midnight'),
  }),
  defineAction('refuseQuest'),
  defineAction('tapOverlayHome'),
  defineAction('tapCoverWindowButton', {
    button: fc.constantFrom('home', 'open'),
  }),
  defineAction('openBlock', {app: watchedAppName}),
);

export const saveRule = defineAction('saveRule', {
  app: watchedAppName,
  rule: ruleEdit,
});

export const command: Arbitrary<Action> = fc.oneof(
  saveRule,
  defineAction('lockNow', {
    apps: fc.tuple(watchedAppName),
    lockDuration: fc.constantFrom(15, 60),
  }),
  defineAction('buyItem', {
    itemId: fc.constantFrom('oak-shield', 'hall-1', 'hall-2', 'hound'),
  }),
);

export const commitment: Arbitrary<Action> = fc.oneof(
  defineAction('unwatchApp', {app: watchedAppName}),
  defineAction('watchApp', {app: watchedAppName}),
  defineAction('cancelPendingChange', {index: fc.nat(2)}),
  defineAction('setCommitmentDelay', {
    delayHours: fc.constantFrom(24, 168, 720),
  }),
  defineAction('requestErase'),
);

export const clockChange: Arbitrary<Action> = fc.oneof(
  defineAction('shiftClock', {shiftMs: clockShiftMs}),
  defineAction('setTimeZone', {timeZone}),
);

export const reboot = defineAction('restartDevice', {
  offDurationMs: fc.constantFrom(30_000, 20 * MINUTE_MS, 5 * HOUR_MS),
  isOrderly: fc.boolean(),
  shiftMs: fc.oneof(
    {weight: 4, arbitrary: fc.constant(0)},
    {weight: 1, arbitrary: clockShiftMs},
  ),
});

const callCount = fc.integer({min: 1, max: 4});

const temporaryFaults: Arbitrary<Partial<Faults>> = fc.oneof(
  fc.record({failingQueryCount: callCount}),
  fc.record({
    delayedQueryCount: callCount,
    queryDelayMs: fc.constantFrom(200, 1500, 2500, 10_000),
  }),
  fc.record({failingWriteCount: fc.integer({min: 1, max: 12})}),
  fc.record({writeDelayMs: fc.constantFrom(0, 1500)}),
  fc.record({
    failingCallName: fc
      .constantFrom(...ENGINE_CALL_NAMES)
      .filter(name => name !== 'scheduleTimer'),
    failingCallCount: callCount,
  }),
  // If the retry timer cannot be set either, only the next event can wake the engine.
  fc.constant({failingCallName: 'scheduleTimer', failingCallCount: 1}),
);

export const callFault = defineAction('setFaults', {faults: temporaryFaults});
