import {findKeepItem} from '../../../src/entities/KeepItem';
import {performAction} from '../../../dev/soak/performAction';
import {FaultyPhone, VIDEO} from './FaultyPhone';

const TIMEOUT_MS = 300_000;
const OPTIONS = {timeZone: 'Europe/Berlin', startTime: '2027-01-11T22:20:00'};

/** 24 hours with every kind of write, ending in an erase. */
const DAY = [
  {action: 'watchApp', app: 'video'},
  {action: 'saveRule', app: 'video', rule: {sittingLimitMin: 1}},
  {action: 'saveRule', app: 'video', rule: {sittingLimitMin: 5}},
  {action: 'advanceTime', durationSec: 60},
  {action: 'requestErase'},
  {action: 'buyItem', itemId: 'oak-shield'},
  {action: 'openApp', app: 'video'},
  {action: 'advanceTime', durationSec: 65},
  {action: 'startExtension'},
  {action: 'advanceTime', durationSec: 305},
  {action: 'acceptQuest'},
  {action: 'answerQuest', isCorrect: false},
  {action: 'answerQuest', isCorrect: true},
  {action: 'chooseLockDuration', lockDuration: 15},
  {action: 'navigateHome'},
  {action: 'advanceTime', durationSec: 1000},
  {action: 'openApp', app: 'video'},
  {action: 'advanceTime', durationSec: 65},
  {action: 'turnScreenOff'},
  {action: 'advanceTime', durationSec: 2 * 3600},
  {
    action: 'restartDevice',
    offDurationMs: 21 * 3_600_000,
    isOrderly: false,
    shiftMs: 0,
  },
  {action: 'setTimeZone', timeZone: 'Europe/London'},
  {action: 'advanceTime', durationSec: 3600},
];

async function runDay(plannedKill = null) {
  const phone = new FaultyPhone(OPTIONS);
  await phone.startOnboarded(50);
  const {measurements} = phone.device;
  const countWrites = () =>
    measurements.writes.length + measurements.removalCount;
  const initialCount = countWrites();
  if (plannedKill) {
    phone.device.killProcessAtWrite(...plannedKill);
  }
  for (const action of DAY) {
    await performAction(phone, action);
    if (phone.device.getState().processId === null) {
      break;
    }
  }
  return {phone, writeCount: countWrites() - initialCount};
}

function expectConsistent(phone) {
  const state = phone.getState();
  const usedMs = Object.values(state.dailyUsage).reduce(
    (totalMs, day) => totalMs + day.usedMsByApp[VIDEO],
    0,
  );
  const sittings = [...state.closedSittings, ...Object.values(state.sittings)];
  const spentGold = state.inventory.ownedItemIds.reduce(
    (gold, itemId) => gold + findKeepItem(itemId).cost,
    0,
  );
  const earnedGold = state.wallet.earnings.reduce(
    (gold, earning) => gold + earning.gold,
    0,
  );
  const isLoosened = state.pendingChanges.some(
    change => change.kind === 'ruleLoosen' && change.state === 'applied',
  );

  expect(state.wallet.gold).toBe(50 + earnedGold - spentGold);
  expect(phone.video.sittingLimitMin === 5).toBe(isLoosened);
  expect(usedMs).toBe(phone.device.getUsedMs(VIDEO));
  expect(sittings.reduce((ms, sitting) => ms + sitting.usedMs, 0)).toBe(usedMs);
  // A sitting that was closed with a block or an extension has led to exactly one lock.
  expect(state.locks).toHaveLength(
    state.closedSittings.filter(sitting => sitting.block ?? sitting.extension)
      .length,
  );
}

function expectErased(phone) {
  expect(phone.device.getStorageItems()).toEqual({});
  expect(phone.device.getState()).toMatchObject({
    hasCachedIcons: false,
    isServiceRunning: false,
    isJobScheduled: false,
  });
}

it.each(['beforeCommit', 'afterCommit'])(
  'loads a consistent state after a kill at any write of a day, %s',
  async timing => {
    const {writeCount} = await runDay();
    expect(writeCount).toBeGreaterThan(30);
    for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
      const {phone} = await runDay([writeNumber, timing]);
      expect(phone.device.getState().processId).toBeNull();

      await phone.device.restartProcess();

      expect(phone.getState()).toMatchObject({
        loadStatus: 'ready',
        unreadableKeys: [],
      });
      if (phone.snapshot.onboardingDone) {
        expectConsistent(phone);
      } else {
        expectErased(phone);
      }
    }
  },
  TIMEOUT_MS,
);
