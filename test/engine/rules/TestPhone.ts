import {AppHarness} from '../../../dev/scenarioRunner/AppHarness';
import {performStep} from '../../../dev/scenarioRunner/performStep';
import {readSnapshot} from '../../../dev/scenarioRunner/readSnapshot';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const VIDEO = 'com.example.video';

/** The engine on a simulated phone, driven with the scenario runner's actions. */
export class TestPhone extends AppHarness {
  /** Starts on Monday 11 January 2027 in Berlin, watching the video app under `rule`. */
  static async startWithRule(
    rule,
    {startTime = '2027-01-11T09:00:00', gold = 0} = {},
  ) {
    const phone = new TestPhone({timeZone: 'Europe/Berlin', startTime});
    await phone.startOnboarded(gold);
    await phone.watchApp('video', rule);
    return phone;
  }

  get snapshot() {
    return readSnapshot(this);
  }

  get video() {
    return this.snapshot.apps.video;
  }

  performAction(action, fields = {}) {
    return performStep(this, {action, ...fields});
  }

  async watchApp(app, rule) {
    await this.performAction('watchApp', {app});
    await this.saveRule(rule, app);
  }

  saveRule(rule, app = 'video') {
    return this.performAction('saveRule', {app, rule});
  }

  advanceSeconds(durationSec) {
    return this.performAction('advanceTime', {durationSec});
  }

  async openAppFor(durationSec, app = 'video') {
    await this.performAction('openApp', {app});
    await this.advanceSeconds(durationSec);
  }

  async goHomeFor(durationSec) {
    await this.device.navigateHome();
    await this.advanceSeconds(durationSec);
  }

  /** Ends on Blocker Quests' own screen, which refreshes the state. */
  async turnScreenOffFor(durationSec) {
    await this.device.turnScreenOff();
    await this.advanceSeconds(durationSec);
    await this.device.openMainActivity();
  }

  async solveQuest() {
    await this.performAction('acceptQuest');
    await this.performAction('answerQuest', {isCorrect: true});
  }

  async lockAfterQuest(lockDuration) {
    await this.solveQuest();
    await this.performAction('chooseLockDuration', {lockDuration});
  }
}
