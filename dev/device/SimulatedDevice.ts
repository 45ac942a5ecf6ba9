import type {NoticePermission} from '../../src/shared/device';
import type {InstalledApp} from './AppCatalog';
import {DeviceHarness} from './DeviceHarness';
import type {Permissions} from './options';
import {getTimeZone} from './TimeZone';

export interface RebootOptions {
  offDurationMs?: number;
  /** Boots with this local time, and with automatic time off. */
  time?: string;
  /** Closes the activities and records `shutdown`, instead of cutting the power. */
  isOrderly?: boolean;
}

/**
 * An Android phone in virtual time. Actions run in call order, and each resolves once the app is
 * idle. Those that open something first wake and unlock the phone.
 */
export class SimulatedDevice extends DeviceHarness {
  waitUntilIdle(): Promise<void> {
    return this.eventLoop.runAction(() => undefined);
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.eventLoop.runAction(() =>
      this.eventLoop.advanceTime(durationMs),
    );
  }

  openApp(packageName: string): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.catalog.assertInstalled(packageName);
      this.system.openForeground({kind: 'app', packageName});
    });
  }

  openSplitScreen(packageNames: readonly string[]): Promise<void> {
    return this.eventLoop.runAction(() => {
      if (packageNames.length !== 2 || packageNames[0] === packageNames[1]) {
        throw new Error(`Expected two different packages: ${packageNames}`);
      }
      packageNames.forEach(name => this.system.catalog.assertInstalled(name));
      this.system.openForeground({kind: 'splitScreen', packageNames});
    });
  }

  /** Records no event unless `packageName` is resumed. */
  switchActivity(packageName: string): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.stack.switchActivity(packageName);
      this.system.commitChanges();
    });
  }

  navigateHome(): Promise<void> {
    return this.eventLoop.runAction(() =>
      this.system.openForeground({kind: 'home'}),
    );
  }

  /** Starts the process if none runs. Always signals, even with the activity already in front. */
  openMainActivity(): Promise<void> {
    return this.eventLoop.runAction(() => {
      if (this.system.stack.isMainActivityResumed()) {
        this.system.process?.emitSignal('usage');
      }
      this.system.openForeground({kind: 'mainActivity'});
    });
  }

  openRecents(): Promise<void> {
    return this.eventLoop.runAction(() => {
      const {environment, stack} = this.system;
      if (stack.foreground.kind !== 'recents') {
        this.system.openForeground({
          kind: 'recents',
          previous: stack.foreground,
          hasLiveTile:
            environment.faults.hasLiveTile && !stack.isOverlayActivityVisible,
        });
      }
    });
  }

  /** Returns to what was in front before Recents. */
  closeRecents(): Promise<void> {
    return this.eventLoop.runAction(() => {
      const {foreground} = this.system.stack;
      if (foreground.kind === 'recents') {
        this.system.openForeground(foreground.previous);
      }
    });
  }

  /** The app pauses without stopping, over the home screen. `openApp` expands it again. */
  enterPictureInPicture(packageName: string): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.stack.pictureInPicturePackageName = packageName;
      this.system.openForeground({kind: 'home'});
    });
  }

  closePictureInPicture(): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.stack.pictureInPicturePackageName = null;
      this.system.commitChanges();
    });
  }

  tapCoverWindowButton(button: 'home' | 'open'): Promise<void> {
    return this.eventLoop.runAction(() =>
      this.system.overlay.tapCoverButton(this.system.process, button),
    );
  }

  /** Closes the open time picker with `time` ("HH:mm"), or dismisses it for null. */
  answerTimePicker(time: string | null): Promise<void> {
    return this.eventLoop.runAction(() =>
      this.system.timePicker.closeDialog(time),
    );
  }

  turnScreenOff(): Promise<void> {
    return this.eventLoop.runAction(() => this.system.turnScreenOff());
  }

  /** With the fault `hasKeyguard`, the phone stays locked until `unlockScreen`. */
  turnScreenOn(): Promise<void> {
    return this.eventLoop.runAction(() => this.system.turnScreenOn());
  }

  unlockScreen(): Promise<void> {
    return this.eventLoop.runAction(() => this.system.unlockScreen());
  }

  /** Turns the screen off and resumes the screen saver's activity, until `turnScreenOn`. */
  startScreenSaver(): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.screen.isScreenSaverActive = true;
      this.system.turnScreenOff();
    });
  }

  /** Changes only the call state. `openApp(PHONE_PACKAGE_NAME)` shows the call. */
  setCallActive(isCallActive: boolean): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.isCallActive = isCallActive;
    });
  }

  setClock(localTime: string): Promise<void> {
    return this.eventLoop.runAction(() => this.system.setClock(localTime));
  }

  setTimeZone(timeZone: string): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.environment.clock.timeZone = getTimeZone(timeZone);
      this.system.process?.emitSignal('usage');
    });
  }

  set24HourFormat(is24HourFormat: boolean): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.environment.clock.is24HourFormat = is24HourFormat;
      this.system.process?.emitSignal('usage');
    });
  }

  reboot(options: RebootOptions = {}): Promise<void> {
    return this.eventLoop.runAction(async () => {
      this.system.turnPowerOff(options.isOrderly ?? false);
      await this.eventLoop.advanceTime(options.offDurationMs ?? 0);
      this.system.turnPowerOn(options.time);
    });
  }

  killProcess(): Promise<void> {
    return this.eventLoop.runAction(() => this.system.killProcess());
  }

  /** Starts the process with no activity, unless it is running. */
  restartProcess(): Promise<void> {
    return this.eventLoop.runAction(() => this.system.startProcess());
  }

  /** Sends no signal. The next native check or the main activity's resume finds the change. */
  setPermission(name: keyof Permissions, isGranted: boolean): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.environment.permissions[name] = isGranted;
    });
  }

  setNoticePermission(permission: NoticePermission): Promise<void> {
    return this.eventLoop.runAction(() =>
      this.system.notifier.setPermission(permission),
    );
  }

  /** A package name is enough for an app that was installed before. */
  installApp(app: InstalledApp | string): Promise<void> {
    return this.eventLoop.runAction(() => this.system.catalog.installApp(app));
  }

  uninstallApp(packageName: string): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.catalog.uninstallApp(packageName);
      this.system.stack.removePackage(packageName);
      this.system.commitChanges();
    });
  }

  /** The icon URIs handed out so far become unloadable, until the next listing. */
  evictIcons(): Promise<void> {
    return this.eventLoop.runAction(() => {
      this.system.catalog.hasCachedIcons = false;
    });
  }

  failWrites(callCount: number): Promise<void> {
    return this.eventLoop.runAction(() =>
      this.setFaults({failingWriteCount: callCount}),
    );
  }

  /** Affects only the app's queries. A delayed answer holds the events as of the call. */
  delayUsageCalls(callCount: number, delayMs: number): Promise<void> {
    return this.eventLoop.runAction(() =>
      this.setFaults({delayedQueryCount: callCount, queryDelayMs: delayMs}),
    );
  }
}
