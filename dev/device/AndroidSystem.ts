import {OWN_PACKAGE_NAME, type DeviceServices} from '../../src/shared/device';
import {ActivityLifecycle} from './ActivityLifecycle';
import {ActivityStack, type Foreground} from './ActivityStack';
import {AppCatalog, DEFAULT_APPS, LAUNCHER_PACKAGE_NAME} from './AppCatalog';
import {AppProcess} from './AppProcess';
import {BackgroundWork} from './BackgroundWork';
import {createDeviceServices} from './createDeviceServices';
import {createEnvironment, type Environment} from './environment';
import {injectCallFailures} from './injectCallFailures';
import type {SimulatedDeviceOptions} from './options';
import {Screen} from './Screen';
import {SimulatedNotifier} from './SimulatedNotifier';
import {SimulatedOverlay} from './SimulatedOverlay';
import {SimulatedStorage} from './SimulatedStorage';
import {SimulatedTimePicker} from './SimulatedTimePicker';
import {UsageHistory} from './UsageHistory';

export type ApplicationStart = (services: DeviceServices) => void;

/** Holds the phone's parts, and makes the synchronous changes that span several of them. */
export class AndroidSystem {
  readonly environment: Environment;
  readonly catalog: AppCatalog;
  readonly history: UsageHistory;
  readonly screen: Screen;
  readonly stack: ActivityStack;
  readonly overlay: SimulatedOverlay;
  readonly backgroundWork: BackgroundWork;
  readonly storage: SimulatedStorage;
  readonly notifier: SimulatedNotifier;
  readonly timePicker: SimulatedTimePicker;
  process: AppProcess | null = null;
  startApplication: ApplicationStart | null = null;
  isCallActive = false;
  isPoweredOn = true;
  private readonly lifecycle: ActivityLifecycle;

  constructor(options: SimulatedDeviceOptions, notifyObservers: () => void) {
    const environment = createEnvironment(options, notifyObservers);
    this.environment = environment;
    this.catalog = new AppCatalog(options.apps ?? DEFAULT_APPS);
    this.history = new UsageHistory(environment, readableAtMs =>
      this.process?.poll.addUnseenEvent(readableAtMs),
    );
    this.screen = new Screen(environment, this.history);
    this.lifecycle = new ActivityLifecycle(environment, this.history);
    this.stack = new ActivityStack(environment, this.screen, this.lifecycle);
    this.overlay = new SimulatedOverlay(environment, this.stack, () =>
      this.commitChanges(),
    );
    this.backgroundWork = new BackgroundWork(environment);
    this.storage = new SimulatedStorage(
      environment,
      options.storageItems ?? {},
      () => this.killProcess(),
    );
    this.notifier = new SimulatedNotifier(
      environment,
      options.noticePermission ?? 'granted',
    );
    this.timePicker = new SimulatedTimePicker(environment);
    this.stack.updateActivities();
  }

  /** Records the events and sends the signals that follow from a change of the stack or screen. */
  commitChanges(): void {
    const wasMainActivityResumed = this.stack.isMainActivityResumed();
    this.stack.updateActivities();
    this.process?.poll.setScreenOn(this.screen.isOn);
    this.overlay.reportStatus(this.process);
    if (!wasMainActivityResumed && this.stack.isMainActivityResumed()) {
      this.process?.emitSignal('usage');
      this.startProcess();
    }
    this.environment.notifyObservers();
  }

  /** The user wakes and unlocks the phone if need be, and opens `foreground`. */
  openForeground(foreground: Foreground): void {
    this.stack.setForeground(foreground);
    this.unlockScreen();
  }

  turnScreenOff(): void {
    this.changeScreen(() => this.screen.turnOff());
  }

  turnScreenOn(): void {
    this.changeScreen(() => this.screen.turnOn());
  }

  unlockScreen(): void {
    this.turnScreenOn();
    this.changeScreen(() => this.screen.hideKeyguard());
  }

  setClock(localTime: string): void {
    const shiftMs = this.environment.clock.setLocalTime(localTime);
    if (!this.environment.faults.keepsHistoryUnshifted) {
      this.history.shiftTimestamps(shiftMs);
    }
    this.process?.emitSignal('usage');
  }

  /** Resumed, on a lit and unlocked screen, and neither under the cover window nor a tile in Recents. */
  listPackagesInUse(): string[] {
    if (!this.screen.isUsable() || this.overlay.getVisibleCoverWindow()) {
      return [];
    }
    if (
      this.stack.foreground.kind === 'recents' &&
      !this.stack.isOverlayActivityVisible
    ) {
      return [LAUNCHER_PACKAGE_NAME];
    }
    const packageNames = this.lifecycle.resumedActivities.map(
      activity => activity.packageName,
    );
    return Array.from(new Set(packageNames));
  }

  /** Starts the service if it is enabled, and the process unless it is running. */
  startProcess(): void {
    const {startApplication} = this;
    if (!startApplication) {
      return;
    }
    this.backgroundWork.startServiceIfEnabled();
    if (this.process) {
      return;
    }
    const {faults, measurements, permissions} = this.environment;
    const process = new AppProcess(this.environment, {
      readStatusKey: () =>
        `${permissions.usage} ${permissions.overlay} ${this.isCallActive}`,
      canReadEvents: () =>
        permissions.usage && this.screen.hasUnlockedSinceBoot,
    });
    process.poll.setScreenOn(this.screen.isOn);
    for (const {readableAtMs} of this.history.listUnreadableRecords()) {
      process.poll.addUnseenEvent(readableAtMs);
    }
    this.process = process;
    measurements.processStartCount += 1;
    this.environment.notifyObservers();
    process.invokeCallback(() =>
      startApplication(
        injectCallFailures(createDeviceServices(this, process), faults),
      ),
    );
  }

  killProcess(): void {
    this.discardProcess();
    this.commitChanges();
  }

  runMaintenanceJob(): void {
    if (this.environment.faults.restartsProcessForJob) {
      this.startProcess();
    }
    this.backgroundWork.runJob(this.process);
  }

  /** An orderly shutdown closes the activities first. A power cut records nothing. */
  turnPowerOff(isOrderly: boolean): void {
    this.discardProcess();
    if (isOrderly) {
      this.turnScreenOff();
      this.history.recordSystemEvent('shutdown');
    }
    this.isPoweredOn = false;
    this.isCallActive = false;
    this.screen.cutPower();
    this.lifecycle.discardActivities();
    this.stack.setForeground({kind: 'home'});
    this.stack.pictureInPicturePackageName = null;
    this.notifier.visibleNotice = null;
    this.environment.systemTasks.removeAllTasks();
    this.commitChanges();
  }

  /** Boots to the home screen. A `localTime` leaves the recorded timestamps as they are. */
  turnPowerOn(localTime?: string): void {
    const {backgroundWork, environment} = this;
    environment.clock.recordBoot();
    if (localTime !== undefined) {
      environment.clock.setLocalTime(localTime);
    }
    this.isPoweredOn = true;
    this.history.recordSystemEvent('startup');
    this.screen.restorePower();
    this.commitChanges();
    if (backgroundWork.isMonitoringEnabled || backgroundWork.isJobScheduled()) {
      this.startProcess();
    }
  }

  private changeScreen(applyChange: () => void): void {
    const {isOn, isLocked} = this.screen;
    applyChange();
    if (this.screen.isOn !== isOn || this.screen.isLocked !== isLocked) {
      this.process?.emitSignal('usage');
    }
    this.commitChanges();
  }

  private discardProcess(): void {
    if (this.process) {
      this.process.isAlive = false;
      this.process = null;
    }
    this.backgroundWork.handleProcessDeath();
    this.overlay.handleProcessDeath();
    this.timePicker.closeDialog(null);
    this.stack.removePackage(OWN_PACKAGE_NAME);
  }
}
