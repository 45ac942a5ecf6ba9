import type {UsageEventType} from '../../src/shared/device';
import type {Environment} from './environment';
import {drawBoolean} from './faults';
import type {UntimedEvent, UsageHistory} from './UsageHistory';

/** One instance of an activity. Instances are compared by identity, since two can share a class. */
export interface Activity {
  readonly packageName: string;
  readonly className: string;
}

function createEvent(type: UsageEventType, activity: Activity): UntimedEvent {
  return {type, ...activity};
}

/** Turns changes of the resumed and visible activities into usage events. */
export class ActivityLifecycle {
  resumedActivities: readonly Activity[] = [];
  private visibleActivities: readonly Activity[] = [];
  private readonly stopTaskIds = new Map<Activity, number>();
  private readonly environment: Environment;
  private readonly history: UsageHistory;

  constructor(environment: Environment, history: UsageHistory) {
    this.environment = environment;
    this.history = history;
  }

  /** Records, in Android's order: the old activities pause, the new resume, the old stop. */
  updateActivities(resumed: Activity[], visibleButPaused: Activity[]): void {
    const {faults, faultRandom} = this.environment;
    const visible = [...resumed, ...visibleButPaused];
    const pausing = this.resumedActivities.filter(
      activity => !resumed.includes(activity),
    );
    const unreported = pausing.filter(() =>
      drawBoolean(faultRandom, faults.missingCloseProbability),
    );
    const paused = pausing.filter(
      activity =>
        !unreported.includes(activity) &&
        !drawBoolean(faultRandom, faults.missingPauseProbability),
    );
    const resuming = resumed.filter(
      activity => !this.resumedActivities.includes(activity),
    );
    const stopping = this.visibleActivities.filter(
      activity => !visible.includes(activity) && !unreported.includes(activity),
    );
    this.resumedActivities = resumed;
    this.visibleActivities = visible;

    visible.forEach(activity => this.cancelStop(activity));
    const events = [
      ...paused.map(activity => createEvent('paused', activity)),
      ...resuming.map(activity => createEvent('resumed', activity)),
    ];
    if (faults.stopDelayMs > 0) {
      stopping.forEach(activity => this.scheduleStop(activity));
    } else {
      events.push(
        ...stopping.map(activity => createEvent('stopped', activity)),
      );
    }
    this.history.recordEvents(events);
  }

  /** Ends every activity with no event, as a power cut does. */
  discardActivities(): void {
    this.resumedActivities = [];
    this.visibleActivities = [];
    this.stopTaskIds.clear();
  }

  private scheduleStop(activity: Activity): void {
    const {clock, faults, systemTasks} = this.environment;
    const dueMs = clock.elapsedMs + faults.stopDelayMs;
    const taskId = systemTasks.addTask(dueMs, () => {
      this.stopTaskIds.delete(activity);
      this.history.recordEvents([createEvent('stopped', activity)]);
    });
    this.stopTaskIds.set(activity, taskId);
  }

  private cancelStop(activity: Activity): void {
    const taskId = this.stopTaskIds.get(activity);
    if (taskId !== undefined) {
      this.environment.systemTasks.removeTask(taskId);
      this.stopTaskIds.delete(activity);
    }
  }
}
