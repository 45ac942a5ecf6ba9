import assert from 'node:assert/strict';
import {findKeepItem} from '../../../src/entities/KeepItem';
import type {Action} from '../day';
import type {DayRun, Invariant} from '../DayRun';
import {isProcessEnd} from './interruptions';
import {WriteTracker} from './WriteTracker';

/** The gold in the wallet and the gold that was spent. A purchase leaves it unchanged. */
function getTotalGold({wallet, inventory}: RootState): number {
  return inventory.ownedItemIds.reduce(
    (gold, itemId) => gold + (findKeepItem(itemId)?.cost ?? 0),
    wallet.gold,
  );
}

/**
 * Gold falls only by the cost of an item bought, or at an erase. The one tolerance: a process that
 * dies while storage fails or lags loses the gold that it never wrote, until it has caught up.
 */
export class GoldInvariant implements Invariant {
  private readonly writes: WriteTracker;
  private hasLostWrite = false;

  constructor(run: DayRun) {
    this.writes = new WriteTracker(run);
  }

  recordAction(action: Action): void {
    this.hasLostWrite ||= isProcessEnd(action) && this.writes.isStorageBehind();
  }

  checkSample(): void {
    this.writes.recordSample();
  }

  checkTransition(previous: RootState, next: RootState): void {
    const isErased = !next.settings.onboardingDone;
    assert(
      getTotalGold(next) >= getTotalGold(previous) ||
        isErased ||
        this.hasLostWrite,
      `Gold fell from ${previous.wallet.gold} to ${next.wallet.gold}`,
    );
    this.hasLostWrite = false;
  }
}
