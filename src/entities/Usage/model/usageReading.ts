import type {Random} from '../../../shared/device';
import type {Calendar, ElapsedTime, Interval} from '../../../shared/lib/time';
import type {BlockState} from '../../Block';
import type {UseIntervals} from '../../Foreground';
import type {HistoryAnchor, TimeState} from '../../Time';
import type {Wallet} from '../../Wallet';
import type {WatchedApps} from '../../WatchedApp';

export interface UsageState extends BlockState, TimeState {
  watchedApps: WatchedApps;
  wallet: Wallet;
}

/** What one successful query says about the time up to `untilAt`. */
export interface UsageReading {
  untilAt: ElapsedTime;
  useIntervals: UseIntervals;
  /**
   * The last seconds of the previous reading, which this one read again because events arrive late.
   * Null when this reading was rebuilt from several days of history.
   */
  overlap: {startAt: ElapsedTime; useIntervals: UseIntervals} | null;
  /** The calendar that held during the reading. */
  calendar: Calendar;
  historyAnchor: HistoryAnchor | null;
}

export interface UsageContext {
  reading: UsageReading;
  /** When the cover window was up. Time behind it is not use. */
  coverIntervals: readonly Interval[];
  random: Random;
}
