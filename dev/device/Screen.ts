import type {Environment} from './environment';
import type {UsageHistory} from './UsageHistory';

/** The display's power state and the keyguard. */
export class Screen {
  isOn = true;
  isLocked = false;
  isScreenSaverActive = false;
  hasUnlockedSinceBoot = true;
  private readonly environment: Environment;
  private readonly history: UsageHistory;

  constructor(environment: Environment, history: UsageHistory) {
    this.environment = environment;
    this.history = history;
  }

  isUsable(): boolean {
    return this.isOn && !this.isLocked;
  }

  turnOff(): void {
    if (!this.isOn) {
      return;
    }
    this.isOn = false;
    this.history.recordSystemEvent('screenOff');
    this.showKeyguard();
  }

  turnOn(): void {
    if (this.isOn) {
      return;
    }
    this.isOn = true;
    this.isScreenSaverActive = false;
    this.history.recordSystemEvent('screenOn');
  }

  hideKeyguard(): void {
    if (!this.isLocked) {
      return;
    }
    this.isLocked = false;
    this.hasUnlockedSinceBoot = true;
    this.history.recordSystemEvent('keyguardHidden');
  }

  /** Records no event. */
  cutPower(): void {
    this.isOn = false;
    this.isLocked = false;
    this.isScreenSaverActive = false;
  }

  restorePower(): void {
    this.turnOn();
    this.showKeyguard();
    this.hasUnlockedSinceBoot = !this.isLocked;
  }

  private showKeyguard(): void {
    if (this.environment.faults.hasKeyguard && !this.isLocked) {
      this.isLocked = true;
      this.history.recordSystemEvent('keyguardShown');
    }
  }
}
