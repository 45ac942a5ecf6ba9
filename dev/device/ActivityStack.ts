import {
  MAIN_ACTIVITY_CLASS_NAME,
  OVERLAY_ACTIVITY_CLASS_NAME,
  OWN_PACKAGE_NAME,
} from '../../src/shared/device';
import type {Activity, ActivityLifecycle} from './ActivityLifecycle';
import {LAUNCHER_PACKAGE_NAME, SETTINGS_PACKAGE_NAME} from './AppCatalog';
import type {Environment} from './environment';
import type {Screen} from './Screen';

export type SettingsPage = 'usage' | 'overlay' | 'battery';

/** What is in front, apart from the overlay activity and the cover window. */
export type Foreground =
  | {kind: 'home'}
  | {kind: 'app'; packageName: string}
  | {kind: 'splitScreen'; packageNames: readonly string[]}
  | {kind: 'mainActivity'}
  | {kind: 'settings'; page: SettingsPage}
  | {kind: 'recents'; previous: Foreground; hasLiveTile: boolean};

const MULTI_RESUME_API_LEVEL = 29;

const MAIN_ACTIVITY: Activity = {
  packageName: OWN_PACKAGE_NAME,
  className: MAIN_ACTIVITY_CLASS_NAME,
};
const OVERLAY_ACTIVITY: Activity = {
  packageName: OWN_PACKAGE_NAME,
  className: OVERLAY_ACTIVITY_CLASS_NAME,
};
const SCREEN_SAVER_ACTIVITY: Activity = {
  packageName: 'android',
  className: 'android.service.dreams.DreamActivity',
};

/** Derives the resumed and visible activities from what is in front. */
export class ActivityStack {
  foreground: Foreground = {kind: 'home'};
  isOverlayActivityVisible = false;
  pictureInPicturePackageName: string | null = null;
  private readonly topActivities = new Map<string, Activity>();
  private switchCount = 0;
  private readonly environment: Environment;
  private readonly screen: Screen;
  private readonly lifecycle: ActivityLifecycle;

  constructor(
    environment: Environment,
    screen: Screen,
    lifecycle: ActivityLifecycle,
  ) {
    this.environment = environment;
    this.screen = screen;
    this.lifecycle = lifecycle;
  }

  /** Stops the overlay activity, which then finishes itself. */
  setForeground(foreground: Foreground): void {
    this.foreground = foreground;
    this.isOverlayActivityVisible = false;
    const packageName = this.pictureInPicturePackageName;
    if (packageName !== null && this.isInFront(packageName)) {
      this.pictureInPicturePackageName = null;
    }
  }

  switchActivity(packageName: string): void {
    this.switchCount += 1;
    const className = this.environment.faults.reusesActivityClass
      ? this.getTopActivity(packageName).className
      : `${packageName}.Activity${this.switchCount}`;
    this.topActivities.set(packageName, {packageName, className});
  }

  /** Ends the activities of an uninstalled app or a killed process. */
  removePackage(packageName: string): void {
    this.foreground = this.excludePackage(this.foreground, packageName);
    this.topActivities.delete(packageName);
    if (this.pictureInPicturePackageName === packageName) {
      this.pictureInPicturePackageName = null;
    }
  }

  isInFront(packageName: string): boolean {
    return this.listActivities(this.foreground).some(
      activity => activity.packageName === packageName,
    );
  }

  isMainActivityResumed(): boolean {
    return this.lifecycle.resumedActivities.includes(MAIN_ACTIVITY);
  }

  /** Brings the activities' lifecycles in line with the current state. */
  updateActivities(): void {
    const {apiLevel, faults} = this.environment;
    const {isOn, isLocked, isScreenSaverActive} = this.screen;
    if (!isOn || (isLocked && !faults.resumesBehindKeyguard)) {
      this.isOverlayActivityVisible = false;
      const resumed = isScreenSaverActive ? [SCREEN_SAVER_ACTIVITY] : [];
      this.lifecycle.updateActivities(resumed, []);
      return;
    }
    const inFront = this.listActivitiesInFront();
    const resumedCount =
      apiLevel >= MULTI_RESUME_API_LEVEL ? inFront.length : 1;
    const paused = inFront.slice(resumedCount);
    if (this.pictureInPicturePackageName !== null) {
      paused.push(this.getTopActivity(this.pictureInPicturePackageName));
    }
    this.lifecycle.updateActivities(inFront.slice(0, resumedCount), paused);
  }

  private listActivitiesInFront(): Activity[] {
    const activities = this.listActivities(this.foreground);
    if (!this.isOverlayActivityVisible) {
      return activities;
    }
    const isOtherPaneVisible =
      this.foreground.kind === 'splitScreen' &&
      this.environment.faults.opensOverlayInOnePane;
    return [
      OVERLAY_ACTIVITY,
      ...(isOtherPaneVisible ? activities.slice(1) : []),
    ];
  }

  private listActivities(foreground: Foreground): Activity[] {
    switch (foreground.kind) {
      case 'home':
        return [this.getTopActivity(LAUNCHER_PACKAGE_NAME)];
      case 'app':
        return [this.getTopActivity(foreground.packageName)];
      case 'splitScreen':
        return foreground.packageNames.map(name => this.getTopActivity(name));
      case 'mainActivity':
        return [MAIN_ACTIVITY];
      case 'settings':
        return [this.getTopActivity(SETTINGS_PACKAGE_NAME)];
      case 'recents': {
        const {previous, hasLiveTile} = foreground;
        const isLive = hasLiveTile && previous.kind !== 'home';
        // A tile that has paused does not resume.
        const liveActivities = this.listActivities(previous).filter(activity =>
          this.lifecycle.resumedActivities.includes(activity),
        );
        return [
          this.getTopActivity(LAUNCHER_PACKAGE_NAME),
          ...(isLive ? liveActivities : []),
        ];
      }
    }
  }

  private excludePackage(
    foreground: Foreground,
    packageName: string,
  ): Foreground {
    if (foreground.kind === 'recents') {
      const previous = this.excludePackage(foreground.previous, packageName);
      return {...foreground, previous};
    }
    const activities = this.listActivities(foreground);
    if (activities.every(activity => activity.packageName !== packageName)) {
      return foreground;
    }
    const remaining = activities.find(
      activity => activity.packageName !== packageName,
    );
    return remaining
      ? {kind: 'app', packageName: remaining.packageName}
      : {kind: 'home'};
  }

  private getTopActivity(packageName: string): Activity {
    const activity = this.topActivities.get(packageName) ?? {
      packageName,
      className: `${packageName}.MainActivity`,
    };
    this.topActivities.set(packageName, activity);
    return activity;
  }
}
