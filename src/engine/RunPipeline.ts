import {applyDueChanges, selectIsEraseDue} from '../entities/PendingChange';
import {applyUsageReading} from '../entities/Usage';
import type {DeviceServices} from '../shared/device';
import {createCalendar} from '../shared/lib/time';
import type {Command, CommandResult} from './commands';
import type {EngineState} from './engineState';
import type {OverlayController} from './overlay/OverlayController';
import type {Situation} from './situation';
import {
  advanceTime,
  clearRecords,
  dropEndedBlocks,
  updatePermissions,
} from './stateSteps';
import type {RecordRepository} from './storage/RecordRepository';
import {
  isAnswerFresh,
  type QueryResult,
  type UsageMonitor,
} from './usage/UsageMonitor';

/** What starts a run: the answer to a query, or a user's command. */
export type RunRequest =
  | {kind: 'query'; result: QueryResult}
  | {kind: 'edit' | 'enforcement'; command: Command};

export interface RunOutcome {
  state: EngineState;
  situation: Situation;
  result: CommandResult;
  /** The state that this run has already stored, for an edit. */
  storedState: EngineState | null;
}

/** Computes the next state, in the one order that every trigger follows. */
export class RunPipeline {
  constructor(
    private readonly device: DeviceServices,
    private readonly repository: RecordRepository,
    private readonly usage: UsageMonitor,
    private readonly overlay: OverlayController,
    private readonly onError: (error: unknown) => void,
  ) {}

  async computeNextState(
    previous: EngineState,
    request: RunRequest,
  ): Promise<RunOutcome> {
    const {clock, random} = this.device;
    let state = this.overlay.recordPresence(advanceTime(previous, clock));
    const situation = this.readSituation(state, request);

    if (request.kind === 'query' && request.result.reading) {
      const coverIntervals = this.overlay.getCoverIntervals();
      state = applyUsageReading(state, {
        reading: request.result.reading,
        coverIntervals,
        random,
      });
    }
    state = await this.eraseIfDue(dropEndedBlocks(applyDueChanges(state)));

    let result: CommandResult = 'unchanged';
    if (request.kind !== 'query') {
      const editedState = request.command(state, {
        calendar: situation.calendar,
        random,
      });
      if (editedState !== state) {
        const isAccepted =
          request.kind === 'enforcement' ||
          (await this.repository.saveState(editedState));
        result = isAccepted ? 'applied' : 'failed';
        state = isAccepted ? editedState : state;
      }
    }
    const storedState =
      request.kind === 'edit' && result === 'applied' ? state : null;

    try {
      state = await this.overlay.updateOverlay(state, situation);
    } catch (error) {
      // The run goes on, since an edit is stored already and usage must still be counted.
      this.onError(error);
    }
    state = updatePermissions(state, {
      usage: situation.hasUsageAccess,
      overlay: situation.hasOverlay && !this.overlay.isWindowDenied,
    });
    return {state, situation, result, storedState};
  }

  private readSituation(state: EngineState, request: RunRequest): Situation {
    const {usageSource, overlayHost, clock} = this.device;
    return {
      ...usageSource.readDeviceStatus(),
      ...overlayHost.readOverlayStatus(),
      calendar: createCalendar(state.time.wallOffsetMs, clock),
      packagesInUse: this.usage.packagesInUse,
      foreground: this.usage.foreground,
      lastQueryOutcome: this.usage.lastOutcome,
      isForegroundFresh:
        request.kind === 'query' &&
        isAnswerFresh(request.result, state.time.nowAt),
      hasUsageAccess:
        this.usage.lastOutcome !== 'denied' && usageSource.hasUsageAccess(),
      hasOverlay: usageSource.hasOverlay(),
    };
  }

  /** If the removal fails, the erase stays pending and the next run tries again. */
  private async eraseIfDue(state: EngineState): Promise<EngineState> {
    if (!selectIsEraseDue(state)) {
      return state;
    }
    // The icons go first, because the pending change that would retry them goes with the keys.
    await this.device.usageSource.clearIconCache().catch(this.onError);
    return (await this.repository.eraseAll()) ? clearRecords(state) : state;
  }
}
