import type {Store, ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import mitt from 'mitt';
import {getElapsedTime} from '../entities/Time';
import type {DeviceServices} from '../shared/device';
import {stateCommitted} from '../shared/lib/recordSlice';
import type {ElapsedTime} from '../shared/lib/time';
import type {Command, CommandResult} from './commands';
import {emitStateEvents, type EngineEvents} from './engineEvents';
import {getChangedSlices, type EngineState} from './engineState';
import {OverlayController} from './overlay/OverlayController';
import {RunPipeline, type RunOutcome, type RunRequest} from './RunPipeline';
import {getNextDeadline} from './scheduling/getNextDeadline';
import {getPollIntervalMs} from './scheduling/getPollIntervalMs';
import {WakeUpScheduler} from './scheduling/WakeUpScheduler';
import {ensureCheckpoint} from './stateSteps';
import {BackgroundWriter} from './storage/BackgroundWriter';
import {RecordRepository} from './storage/RecordRepository';
import {UsageMonitor} from './usage/UsageMonitor';

export type EngineThunk<Result = Promise<CommandResult>> = ThunkAction<
  Result,
  EngineState,
  Engine,
  UnknownAction
>;

type EngineStore = Pick<Store<EngineState>, 'getState' | 'dispatch'>;

/** Enforces the rules with no React tree, and is the only way to change the state. */
export class Engine {
  readonly events = mitt<EngineEvents>();

  private readonly runMutex = new Mutex();
  private readonly repository: RecordRepository;
  private readonly writer: BackgroundWriter;
  private readonly usage: UsageMonitor;
  private readonly overlay: OverlayController;
  private readonly pipeline: RunPipeline;
  private readonly wakeUps: WakeUpScheduler;
  private pendingSubscriptions: (() => void)[] = [];
  private syncLoop: Promise<void> | null = null;
  private isSyncRequested = false;

  constructor(
    readonly device: DeviceServices,
    private readonly store: EngineStore,
  ) {
    this.repository = new RecordRepository(device.storage);
    this.writer = new BackgroundWriter(this.repository);
    this.usage = new UsageMonitor(device);
    this.overlay = new OverlayController(device.overlayHost);
    this.pipeline = new RunPipeline(
      device,
      this.repository,
      this.usage,
      this.overlay,
      error => this.reportError(error),
    );
    this.wakeUps = new WakeUpScheduler(device, () => this.requestSync());
  }

  start(): void {
    const {usageSource, overlayHost, scheduler} = this.device;
    this.pendingSubscriptions = [
      () => usageSource.subscribe(() => this.requestSync()),
      () => overlayHost.subscribe(() => this.requestSync()),
      () =>
        scheduler.subscribeToMaintenanceTask(async () => {
          this.writer.requestWrite();
          await this.requestSync();
          await this.repository.waitForWrites();
        }),
    ];
    this.requestSync();
  }

  /** Queries the usage events and runs. Requests during a query cause one more. Never rejects. */
  requestSync(): Promise<void> {
    this.isSyncRequested = true;
    this.syncLoop ??= this.runSyncLoop();
    return this.syncLoop;
  }

  /** Runs a user's edit. It is written first, and reaches the store only if the write succeeds. */
  runEdit(command: Command): Promise<CommandResult> {
    return this.runCommand({kind: 'edit', command});
  }

  /** Runs a command on blocks or locks. It takes effect at once, even if the write fails. */
  runEnforcement(command: Command): Promise<CommandResult> {
    return this.runCommand({kind: 'enforcement', command});
  }

  private readElapsedTime(): ElapsedTime {
    return getElapsedTime(
      this.store.getState().checkpoint,
      this.device.clock.readClock(),
    );
  }

  private async runCommand(request: RunRequest): Promise<CommandResult> {
    const result = await this.executeRun(request);
    if (result === 'failed') {
      this.runIsolated(() => this.events.emit('saveFailed'));
    }
    // A tap never waits for a query, so the app in front is checked after it.
    this.requestSync();
    return result;
  }

  private async runSyncLoop(): Promise<void> {
    while (this.isSyncRequested) {
      this.isSyncRequested = false;
      try {
        await this.syncUsage();
      } catch (error) {
        this.recoverFromError(error);
      }
    }
    this.syncLoop = null;
  }

  /** Comes before the first query, so that no signal is lost. One that throws is tried again. */
  private subscribeToDevice(): void {
    this.pendingSubscriptions = this.pendingSubscriptions.filter(
      subscribe => !this.runIsolated(subscribe),
    );
  }

  private async syncUsage(): Promise<void> {
    this.subscribeToDevice();
    if (this.store.getState().loadStatus !== 'ready') {
      await this.executeRun({kind: 'enforcement', command: state => state});
    }
    if (this.store.getState().loadStatus === 'ready') {
      const result = await this.usage.queryUsage(this.store.getState());
      await this.executeRun({kind: 'query', result});
      this.isSyncRequested ||= result.outcome === 'slow';
    }
  }

  /** The only function that takes the mutex, which is not re-entrant. Never rejects. */
  private async executeRun(request: RunRequest): Promise<CommandResult> {
    try {
      const run = await this.runMutex.runExclusive(async () => {
        const previous = await this.loadState();
        if (!previous) {
          return null;
        }
        const outcome = await this.pipeline.computeNextState(previous, request);
        this.commitRun(previous, outcome);
        return {previous, ...outcome};
      });
      if (run) {
        this.runIsolated(() =>
          emitStateEvents(this.events, run.previous, run.state),
        );
      }
      return run?.result ?? 'failed';
    } catch (error) {
      this.recoverFromError(error);
      return 'failed';
    }
  }

  /** Returns the store's state, loading it at the first run. Null when a newer version wrote it. */
  private async loadState(): Promise<EngineState | null> {
    const state = this.store.getState();
    if (state.loadStatus === 'ready') {
      return state;
    }
    const loadedState = await this.repository
      .loadState()
      .catch((error: unknown) => {
        this.store.dispatch(stateCommitted({loadStatus: 'readFailed'}));
        throw error;
      });
    if (!loadedState) {
      this.store.dispatch(stateCommitted({loadStatus: 'newerVersion'}));
      return null;
    }
    return {
      ...ensureCheckpoint(loadedState, this.device.clock),
      loadStatus: 'ready',
    };
  }

  /** No step depends on another, so one that throws does not keep the others from running. */
  private commitRun(
    previous: EngineState,
    {state, situation, storedState}: RunOutcome,
  ): void {
    const changedSlices = getChangedSlices(this.store.getState(), state);
    this.runIsolated(() => this.store.dispatch(stateCommitted(changedSlices)));
    if (storedState) {
      this.writer.recordWrite(storedState);
    }
    this.writer.writeIfDue(storedState ?? previous, state);

    this.runIsolated(() => {
      const deadline = getNextDeadline(
        state,
        situation,
        this.overlay.getNextDeadline(state),
      );
      this.wakeUps.setTimer(
        deadline === null ? null : deadline - this.readElapsedTime(),
      );
    });
    this.runIsolated(() =>
      this.wakeUps.setPollInterval(getPollIntervalMs(state, situation)),
    );
    this.runIsolated(() => this.wakeUps.updateBackgroundWork(state));
  }

  /** Returns whether `step` ran without throwing. */
  private runIsolated(step: () => void): boolean {
    try {
      step();
      return true;
    } catch (error) {
      this.reportError(error);
      return false;
    }
  }

  /** The lost reading is replayed from the checkpoint at the next run. */
  private recoverFromError(error: unknown): void {
    this.usage.resetCursor();
    this.reportError(error);
  }

  /** Never throws: an uncaught error would end the process, and a rejection the sync loop. */
  private reportError(error: unknown): void {
    try {
      this.wakeUps.scheduleRetry();
      this.events.emit('runFailed', error);
    } catch (reportingError) {
      console.error(error, reportingError);
    }
  }
}
