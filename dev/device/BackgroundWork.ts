import type {Unsubscribe} from '../../src/shared/device';
import type {AppProcess} from './AppProcess';
import type {Environment} from './environment';

const JOB_PERIOD_MS = 900_000;

type JobHandler = () => Promise<void>;

/** The foreground service and the 15-minute job. Both registrations outlive the process. */
export class BackgroundWork {
  isMonitoringEnabled = false;
  isServiceRunning = false;
  private nextPeriodMs = Infinity;
  private jobHandler: JobHandler | null = null;
  private jobState: 'idle' | 'awaitingHandler' | 'running' = 'idle';
  private readonly environment: Environment;

  constructor(environment: Environment) {
    this.environment = environment;
  }

  setMonitoringEnabled(isEnabled: boolean): void {
    const wasServiceRunning = this.isServiceRunning;
    this.isMonitoringEnabled = isEnabled;
    this.isServiceRunning &&= isEnabled;
    this.startServiceIfEnabled();
    if (this.isServiceRunning !== wasServiceRunning) {
      this.environment.notifyObservers();
    }
  }

  startServiceIfEnabled(): void {
    this.isServiceRunning ||=
      this.isMonitoringEnabled && !this.environment.faults.refusesServiceStarts;
  }

  isJobScheduled(): boolean {
    return this.nextPeriodMs !== Infinity;
  }

  isJobRunning(): boolean {
    return this.jobState === 'running';
  }

  scheduleJob(): void {
    if (!this.isJobScheduled()) {
      this.nextPeriodMs = this.environment.clock.elapsedMs + JOB_PERIOD_MS;
    }
  }

  cancelJob(): void {
    this.nextPeriodMs = Infinity;
  }

  getNextJobMs(): number {
    return this.nextPeriodMs + this.environment.faults.jobDelayMs;
  }

  setJobHandler(process: AppProcess, handler: JobHandler): Unsubscribe {
    process.runCommand(() => {
      this.jobHandler = handler;
      // The handler may use values that its subscriber has yet to initialise.
      Promise.resolve().then(() => this.invokeJobHandler(process));
    });
    return () => {
      if (this.jobHandler === handler) {
        process.runCommand(() => (this.jobHandler = null));
      }
    };
  }

  /** Runs the due job once, however many periods have passed. With no `process` it is skipped. */
  runJob(process: AppProcess | null): void {
    const overdueMs = this.environment.clock.elapsedMs - this.getNextJobMs();
    this.nextPeriodMs +=
      (Math.floor(overdueMs / JOB_PERIOD_MS) + 1) * JOB_PERIOD_MS;
    if (process && !this.isJobRunning()) {
      this.startServiceIfEnabled();
      this.jobState = 'awaitingHandler';
      this.invokeJobHandler(process);
    }
  }

  handleProcessDeath(): void {
    this.isServiceRunning = false;
    this.jobHandler = null;
    this.jobState = 'idle';
  }

  private invokeJobHandler(process: AppProcess): void {
    const handler = this.jobHandler;
    if (!handler || this.jobState !== 'awaitingHandler') {
      return;
    }
    const finishJob = (): void =>
      process.runCommand(() => (this.jobState = 'idle'));
    process.invokeCallback(() => {
      this.jobState = 'running';
      this.environment.measurements.maintenanceRunCount += 1;
      handler().then(finishJob, finishJob);
    });
  }
}
