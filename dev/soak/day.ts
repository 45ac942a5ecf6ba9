import type {RuleEdit} from '../../src/entities/Rule';
import type {Faults} from '../device';
import type {ActionStep} from '../scenarioRunner/performStep';
import type {AppName} from '../scenarioRunner/scenarioSchema';

export const WATCHED_APP_NAMES = ['video', 'chat', 'game'] as const;

export type WatchedAppName = (typeof WATCHED_APP_NAMES)[number];

/** The scenario actions, and those that depend on the moment or that only random days need. */
export type Action =
  | ActionStep
  | {action: 'shiftClock'; shiftMs: number}
  | {
      action: 'restartDevice';
      offDurationMs: number;
      isOrderly: boolean;
      shiftMs: number;
    }
  | {action: 'setFaults'; faults: Partial<Faults>}
  | {action: 'tapCoverWindowButton'; button: 'home' | 'open'}
  | {action: 'tapOverlayHome'}
  | {action: 'openBlock' | 'enterPictureInPicture'; app: AppName}
  | {
      action:
        'openRecents' | 'closeRecents' | 'unlockScreen' | 'startScreenSaver';
    };

/** An action, and the time that passes after it. */
export type DayStep = Action & {waitMs: number};

/** A phone and what happens on it. It is plain JSON, so a failing day can be kept as a test. */
export interface Day {
  timeZone: string;
  startTime: string;
  seed: number;
  apiLevel: number;
  /** The faults that the phone has all day. */
  faults: Partial<Faults>;
  rules: Partial<Record<WatchedAppName, RuleEdit>>;
  steps: DayStep[];
}
