import {
  PermissionDeniedError,
  type CoverWindowText,
  type OverlayHost,
  type OverlayStatus,
} from '../../src/shared/device';
import type {ActivityStack} from './ActivityStack';
import type {AppProcess} from './AppProcess';
import type {Environment} from './environment';

/** The cover window and the overlay activity. */
export class SimulatedOverlay {
  private coverWindowText: CoverWindowText | null = null;
  private isStandalone = false;
  private isStartPending = false;
  private reportedStatus: OverlayStatus = {
    hasCoverWindow: false,
    isActivityVisible: false,
    isStandalone: false,
  };
  private readonly environment: Environment;
  private readonly stack: ActivityStack;
  private readonly commitChanges: () => void;

  constructor(
    environment: Environment,
    stack: ActivityStack,
    commitChanges: () => void,
  ) {
    this.environment = environment;
    this.stack = stack;
    this.commitChanges = commitChanges;
  }

  hasCoverWindow(): boolean {
    return this.coverWindowText !== null;
  }

  /** Returns null unless the window is added and the app in front lets it show. */
  getVisibleCoverWindow(): CoverWindowText | null {
    const {faults, permissions} = this.environment;
    return permissions.overlay && !faults.hidesCoverWindow
      ? this.coverWindowText
      : null;
  }

  getStatus(): OverlayStatus {
    return {
      hasCoverWindow: this.hasCoverWindow(),
      isActivityVisible: this.stack.isOverlayActivityVisible,
      isStandalone: this.isStandalone,
    };
  }

  /** Signals `process` if the status differs from the last one reported. */
  reportStatus(process: AppProcess | null): void {
    const previous = this.reportedStatus;
    if (previous.isActivityVisible && !this.stack.isOverlayActivityVisible) {
      this.isStandalone = false;
    }
    this.reportedStatus = this.getStatus();
    if (
      this.reportedStatus.hasCoverWindow !== previous.hasCoverWindow ||
      this.reportedStatus.isActivityVisible !== previous.isActivityVisible ||
      this.reportedStatus.isStandalone !== previous.isStandalone
    ) {
      process?.emitSignal('overlay');
    }
  }

  tapCoverButton(process: AppProcess | null, button: 'home' | 'open'): void {
    if (!process || !this.getVisibleCoverWindow()) {
      throw new Error(`Cannot tap "${button}": no cover window is visible`);
    }
    this.navigateHome();
    if (button === 'open') {
      this.openStandalone(process);
    }
    process.emitSignal('overlay');
  }

  handleProcessDeath(): void {
    this.isStartPending = false;
    this.removeOverlay();
  }

  createService(process: AppProcess): OverlayHost {
    return {
      showBlockOverlay: text =>
        process.runRequest(() => this.showOverlay(process, text)),
      openStandaloneOverlay: () =>
        process.runCommand(() => this.openStandalone(process)),
      hideCoverWindow: () =>
        process.runCommand(() => {
          this.coverWindowText = null;
          this.commitChanges();
        }),
      hideBlockOverlay: () =>
        process.runCommand(() => {
          this.removeOverlay();
          this.commitChanges();
        }),
      navigateHome: () => process.runCommand(() => this.navigateHome()),
      readOverlayStatus: () => process.readValue(this.getStatus()),
      subscribe: listener => process.addListener('overlay', listener),
    };
  }

  private showOverlay(process: AppProcess, text: CoverWindowText): void {
    const {clock, faults, measurements, permissions} = this.environment;
    measurements.showBlockOverlayTimesMs.push(clock.elapsedMs);
    if (!permissions.overlay || faults.refusesCoverWindow) {
      throw new PermissionDeniedError('The cover window cannot be added');
    }
    this.coverWindowText ??= text;
    this.isStandalone = false;
    this.startActivity(process);
    this.commitChanges();
  }

  private openStandalone(process: AppProcess): void {
    this.coverWindowText = null;
    this.isStandalone = true;
    this.startActivity(process);
    this.commitChanges();
  }

  private navigateHome(): void {
    this.stack.setForeground({kind: 'home'});
    this.removeOverlay();
    this.commitChanges();
  }

  private removeOverlay(): void {
    this.coverWindowText = null;
    this.isStandalone = false;
    this.stack.isOverlayActivityVisible = false;
  }

  /** A delayed start cannot be withdrawn: the activity arrives even after `hideBlockOverlay`. */
  private startActivity(process: AppProcess): void {
    const {faults, permissions} = this.environment;
    const isAllowed =
      this.stack.isMainActivityResumed() ||
      (permissions.overlay && !faults.refusesActivityStarts);
    if (
      !isAllowed ||
      this.isStartPending ||
      this.stack.isOverlayActivityVisible
    ) {
      return;
    }
    if (faults.activityStartDelayMs === 0) {
      this.stack.isOverlayActivityVisible = true;
      return;
    }
    this.isStartPending = true;
    process.scheduleTask(faults.activityStartDelayMs, () => {
      this.isStartPending = false;
      this.stack.isOverlayActivityVisible = true;
      this.commitChanges();
    });
  }
}
