/** The half-open range [`start`, `end`). */
export interface Interval {
  start: number;
  end: number;
}

/** Sorts `intervals` and joins those that overlap or touch. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const {start, end} of [...intervals].sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({start, end});
    }
  }
  return merged;
}

/** Returns the parts of `intervals` inside `range`. */
export function clipIntervals(
  intervals: readonly Interval[],
  range: Interval,
): Interval[] {
  const clipped: Interval[] = [];
  for (const interval of intervals) {
    if (
      interval.end > range.start &&
      interval.start < range.end &&
      range.start < range.end
    ) {
      clipped.push({
        start: Math.max(interval.start, range.start),
        end: Math.min(interval.end, range.end),
      });
    }
  }
  return clipped;
}

/** Returns the parts of `intervals`, which must be sorted and disjoint, outside `exclusions`. */
export function subtractIntervals(
  intervals: readonly Interval[],
  exclusions: readonly Interval[],
): readonly Interval[] {
  if (intervals.length === 0 || exclusions.length === 0) {
    return intervals;
  }
  const sortedExclusions = mergeIntervals(exclusions);
  const remainders: Interval[] = [];
  let exclusionIndex = 0;
  for (const interval of intervals) {
    let start = interval.start;
    let exclusion = sortedExclusions[exclusionIndex];
    while (exclusion && exclusion.start < interval.end) {
      if (exclusion.start > start) {
        remainders.push({start, end: exclusion.start});
      }
      start = Math.max(start, exclusion.end);
      if (exclusion.end > interval.end) {
        break;
      }
      exclusionIndex += 1;
      exclusion = sortedExclusions[exclusionIndex];
    }
    if (start < interval.end) {
      remainders.push({start, end: interval.end});
    }
  }
  return remainders;
}

export function sumIntervals(intervals: readonly Interval[]): number {
  return intervals.reduce((total, {start, end}) => total + end - start, 0);
}
