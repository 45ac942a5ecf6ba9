import {MINUTE_MS} from '../../../shared/lib/time';
import {useLayout} from '../../../shared/ui';
import type {HistoryDay} from '../model';

/** In dp. The wide plot leaves room for its axis in a landscape window. */
const PLOT_HEIGHT = 200;
const WIDE_PLOT_HEIGHT = 140;
/** A day with no use or no data keeps a stub, so that the axis has no gaps. */
const MIN_BAR_HEIGHT = 3;
/** Keeps the stroke of a cap line at the maximum inside the plot. */
const TOP_PADDING = 2;
/** Keeps a few seconds of use from filling the plot. */
const MIN_SCALE_MS = 10 * MINUTE_MS;

/** Chart labels share narrow columns, and each value is also given as an accessibility label. */
export const MAX_LABEL_FONT_SCALE = 1.15;

export interface ChartProps {
  days: readonly HistoryDay[];
  capMin: number | null;
}

export function usePlotHeight(): number {
  return useLayout().isWide ? WIDE_PLOT_HEIGHT : PLOT_HEIGHT;
}

/** Returns the duration that fills the plot. */
export function getScaleMs({days, capMin}: ChartProps): number {
  return Math.max(
    MIN_SCALE_MS,
    (capMin ?? 0) * MINUTE_MS,
    ...days.map(day => day.usedMs ?? 0),
  );
}

export function getBarHeight(
  durationMs: number,
  scaleMs: number,
  plotHeight: number,
): number {
  return Math.max(
    MIN_BAR_HEIGHT,
    (durationMs / scaleMs) * (plotHeight - TOP_PADDING),
  );
}
