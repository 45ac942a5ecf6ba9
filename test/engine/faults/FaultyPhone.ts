import {TestPhone} from '../rules/TestPhone';

export {EVERY_DAY, VIDEO} from '../rules/TestPhone';

export const CHAT = 'com.example.chat';
export const NOTES = 'com.example.notes';
export const ALL_DAY_CURFEW = {
  curfews: [{start: '00:00', end: '00:00', days: [0, 1, 2, 3, 4, 5, 6]}],
};
export const LATE_EVENTS = {minEventLatenessMs: 3000, maxEventLatenessMs: 3000};

/** A `TestPhone` that takes the simulator's options, and reads what is really on its screen. */
export class FaultyPhone extends TestPhone {
  /** Starts on the home screen, watching the video app under `rule`. */
  static async startWithFaults(rule, faults = {}, options = {}) {
    const phone = new FaultyPhone({
      timeZone: 'Europe/Berlin',
      startTime: '2027-01-11T09:00:00',
      faults,
      ...options,
    });
    await phone.startOnboarded();
    await phone.watchApp('video', rule);
    await phone.advanceSeconds(5);
    return phone;
  }

  /** The topmost part of the overlay on screen, or null. */
  get shownOverlay() {
    const {coverWindow, overlay} = this.device.getState();
    if (coverWindow) {
      return 'window';
    }
    return overlay.isActivityVisible ? 'activity' : null;
  }

  /** Kills and restarts the process. `storageItems` change in between. */
  async restartWith(storageItems = {}) {
    await this.device.killProcess();
    this.device.editStorageItems(storageItems);
    await this.device.restartProcess();
  }

  readStoredData(key) {
    return JSON.parse(this.device.getStorageItems()[key]).data;
  }

  /** Taps the overlay's "Home" if it shows, and checks that an unwatched app can then be used. */
  async expectUsable() {
    if (this.shownOverlay === 'window') {
      await this.device.tapCoverWindowButton('home');
    } else if (this.shownOverlay === 'activity') {
      this.core.engine.device.overlayHost.navigateHome();
    } else {
      await this.device.navigateHome();
    }
    await this.advanceSeconds(10);
    expect(this.device.getState().foreground).toEqual({kind: 'home'});
    expect(this.shownOverlay).toBeNull();

    const usedMs = this.device.getUsedMs(NOTES);
    await this.openAppFor(10, 'notes');
    expect(this.device.getUsedMs(NOTES) - usedMs).toBe(10_000);
  }
}

/** Returns `startWithFaults`, and checks after each test of the file that the phone is usable. */
export function trackPhones() {
  let phone;
  afterEach(() => phone.expectUsable());
  return async (rule, faults = {}, options = {}) => {
    phone = await FaultyPhone.startWithFaults(rule, faults, options);
    return phone;
  };
}
