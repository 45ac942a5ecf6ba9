import assert from 'node:assert/strict';
import type {PendingChange} from '../../../src/entities/PendingChange';
import {selectRule, type Rule} from '../../../src/entities/Rule';
import {selectIsWatched} from '../../../src/entities/WatchedApp';
import {WATCHED_APP_IDS, type Invariant} from '../DayRun';
import {hasFreedMinute} from './curfewOracle';
import {listAppliedChanges} from './DelayInvariant';

/** The loosest rule that `changes` allow, starting from `rule`. */
function applyLoosenings(rule: Rule, changes: PendingChange[]): Rule {
  return changes.reduce(
    (allowed, change) =>
      change.kind === 'ruleLoosen'
        ? {...allowed, [change.payload.field]: change.payload.value}
        : allowed,
    rule,
  );
}

function isLooser(allowed: Rule, rule: Rule): boolean {
  return (
    (rule.sittingLimitMin ?? Infinity) >
      (allowed.sittingLimitMin ?? Infinity) ||
    (rule.dailyCapMin ?? Infinity) > (allowed.dailyCapMin ?? Infinity) ||
    (rule.curfews !== allowed.curfews &&
      hasFreedMinute(allowed.curfews, rule.curfews))
  );
}

/** A rule, a watch or the delay gets looser only as far as an applied change says. No tolerance. */
export class LooseningInvariant implements Invariant {
  checkTransition(previous: RootState, next: RootState): void {
    const isUnchanged =
      next.rules === previous.rules &&
      next.watchedApps === previous.watchedApps &&
      next.settings === previous.settings;
    if (isUnchanged) {
      return;
    }
    const changes = listAppliedChanges(previous, next);
    if (changes.some(({kind}) => kind === 'erase')) {
      return;
    }
    const allowedHours =
      changes.find(change => change.kind === 'delayShorten')?.payload
        .delayHours ?? previous.settings.commitmentDelayHours;
    assert(
      next.settings.commitmentDelayHours >= allowedHours,
      `commitmentDelayHours fell below ${allowedHours}`,
    );
    for (const appId of WATCHED_APP_IDS) {
      const appChanges = changes.filter(change => change.appId === appId);
      if (!appChanges.some(({kind}) => kind === 'unwatch')) {
        this.checkApp(previous, next, appId, appChanges);
      }
    }
  }

  private checkApp(
    previous: RootState,
    next: RootState,
    appId: string,
    changes: PendingChange[],
  ): void {
    assert(
      selectIsWatched(next, appId) || !selectIsWatched(previous, appId),
      `${appId} was unwatched with no applied change`,
    );
    const allowedRule = applyLoosenings(selectRule(previous, appId), changes);
    assert(
      !isLooser(allowedRule, selectRule(next, appId)),
      `The rule of ${appId} is looser than its applied changes allow`,
    );
  }
}
