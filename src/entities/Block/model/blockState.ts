import {createRecordSlice} from '../../../shared/lib/recordSlice';
import type {DailyUsage} from '../../DailyUsage';
import type {LockState} from '../../Lock';
import type {Quest} from '../../Quest';
import type {Rules} from '../../Rule';
import type {SittingState} from '../../Sitting';

/** The records that decide whether an app is blocked. */
export interface BlockState extends SittingState, LockState {
  rules: Rules;
  dailyUsage: DailyUsage;
}

export interface Overlay {
  /** The app that the overlay is shown for, or null while it is hidden. */
  appId: string | null;
  /** The native cover window is up, so the user cannot see the overlay's screen yet. */
  isCovered: boolean;
  /** The quest that was just failed. The overlay shows its answer until the user leaves. */
  failedQuest: Quest | null;
}

export const HIDDEN_OVERLAY: Overlay = {
  appId: null,
  isCovered: false,
  failedQuest: null,
};

export const overlaySlice = createRecordSlice('overlay', HIDDEN_OVERLAY);
