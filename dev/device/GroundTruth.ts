import type {Interval} from '../../src/shared/lib/time';

function appendInterval(intervals: Interval[], {start, end}: Interval): void {
  const last = intervals[intervals.length - 1];
  if (last?.end === start) {
    last.end = end;
  } else {
    intervals.push({start, end});
  }
}

/** What really happened on the screen, as sorted and disjoint intervals of true elapsed time. */
export class GroundTruth {
  /** When the cover window was added, whether or not Android showed it. */
  readonly coverIntervals: Interval[] = [];
  private readonly useIntervalsByPackageName = new Map<string, Interval[]>();

  getUseIntervals(packageName: string): readonly Interval[] {
    return this.useIntervalsByPackageName.get(packageName) ?? [];
  }

  recordPeriod(
    period: Interval,
    packagesInUse: readonly string[],
    hasCoverWindow: boolean,
  ): void {
    for (const packageName of packagesInUse) {
      const intervals = this.useIntervalsByPackageName.get(packageName) ?? [];
      appendInterval(intervals, period);
      this.useIntervalsByPackageName.set(packageName, intervals);
    }
    if (hasCoverWindow) {
      appendInterval(this.coverIntervals, period);
    }
  }
}
