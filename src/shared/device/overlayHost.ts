import type {Unsubscribe} from './subscription';

/** The text of the opaque native window, which works without JavaScript. */
export interface CoverWindowText {
  title: string;
  homeLabel: string;
  /** Labels the button that goes Home and then opens the overlay activity standalone. */
  openLabel: string;
  /** Says what to do on a phone that refuses that start too. */
  openHint: string;
}

export interface OverlayStatus {
  /** The cover window is added. Its own buttons and `navigateHome` remove it without the engine. */
  hasCoverWindow: boolean;
  /** True from the overlay activity's `onStart` until it stops or starts to finish. */
  isActivityVisible: boolean;
  /**
   * The user asked for the activity, so it needs no blocked app behind it. True from the request
   * until the activity stops or finishes, or `showBlockOverlay` is called. It stays true when
   * Android refuses the start.
   */
  isStandalone: boolean;
}

/**
 * The overlay has two parts: an opaque native cover window, and an activity that hosts the
 * overlay's React root. The activity finishes itself when it stops. Commands take effect later,
 * in order, so `readOverlayStatus` can still return the previous status right after one.
 */
export interface OverlayHost {
  /**
   * Adds the cover window or replaces its text, and starts the activity unless it is resumed.
   * Android may refuse the start silently. Rejects with `PermissionDeniedError` when the window
   * cannot be added.
   */
  showBlockOverlay(text: CoverWindowText): Promise<void>;
  /** Starts the activity standalone, with no cover window. */
  openStandaloneOverlay(): void;
  /** Removes the cover window and leaves the activity. */
  hideCoverWindow(): void;
  /** Removes the cover window and finishes the activity, which uncovers the app behind. */
  hideBlockOverlay(): void;
  /** Opens the home screen, then removes the cover window and finishes the activity. */
  navigateHome(): void;
  readOverlayStatus(): OverlayStatus;
  /** Signals each change of `OverlayStatus`, and each tap on a button of the cover window. */
  subscribe(listener: () => void): Unsubscribe;
}
