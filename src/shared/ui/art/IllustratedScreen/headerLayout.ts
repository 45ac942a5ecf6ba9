/** Minimum heights in portrait, in dp, including the status bar. */
export const HEADER_HEIGHTS = {
  default: 244,
  apps: 304,
  rewards: 352,
  onboarding: 372,
  empty: 452,
} as const;

const LANDSCAPE_HEIGHT_RATIO = 0.64;
const MAX_WINDOW_FRACTION = 0.55;

const MAX_FIGURE_SIZE = 200;
const MIN_FIGURE_SIZE = 72;
/** Every figure has a transparent margin of at least this fraction of its size on each side. */
export const FIGURE_MARGIN_RATIO = 0.04;

/** Lowers `portraitHeight` in landscape and in short windows, so that the panel shows without scrolling. */
export function getHeaderHeight(
  portraitHeight: number,
  window: {height: number; isLandscape: boolean},
): number {
  const height = window.isLandscape
    ? portraitHeight * LANDSCAPE_HEIGHT_RATIO
    : portraitHeight;
  return Math.round(Math.min(height, window.height * MAX_WINDOW_FRACTION));
}

/** A taller header shows more ground. */
export function getGroundHeight(headerHeight: number): number {
  return Math.max(22, Math.round((headerHeight - 220) * 0.42));
}

/** Returns the size of the figure that fits the space beside the text, or 0 when it would be too small to read. */
export function getFigureSize(freeWidth: number, freeHeight: number): number {
  const widthLimit = freeWidth / (1 - 2 * FIGURE_MARGIN_RATIO);
  const size = Math.floor(Math.min(widthLimit, freeHeight, MAX_FIGURE_SIZE));
  return size < MIN_FIGURE_SIZE ? 0 : size;
}
