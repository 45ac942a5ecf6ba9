import {PHONE_PACKAGE_NAME} from '../../../dev/device';
import {watchApps} from '../../../src/features/AppSelection/model';
import {saveRule} from '../../../src/features/RuleEditing/model';
import {
  ALL_DAY_CURFEW,
  CHAT,
  LATE_EVENTS,
  NOTES,
  trackPhones,
  VIDEO,
} from './FaultyPhone';

const startPhone = trackPhones();

describe('the overlay', () => {
  it('stays although its activity pauses the blocked app', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    await phone.openAppFor(60);
    expect(phone.shownOverlay).toBe('activity');
  });

  it('lets the app resume after the extension', async () => {
    const phone = await startPhone({sittingLimitMin: 1}, LATE_EVENTS);
    await phone.openAppFor(70);
    await phone.performAction('startExtension');
    await phone.advanceSeconds(10);
    expect(phone.device.listPackagesInUse()).toEqual([VIDEO]);
  });

  it('appears within 100 ms of a late event', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, LATE_EVENTS);
    await phone.openAppFor(3.1);
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('covers the app until a delayed activity starts', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      activityStartDelayMs: 2000,
    });
    await phone.openAppFor(2);
    expect(phone.shownOverlay).toBe('window');
    await phone.advanceSeconds(1);
    expect(phone.shownOverlay).toBe('activity');
  });

  it('keeps the window up when the activity start is refused', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      refusesActivityStarts: true,
    });
    await phone.openAppFor(60);
    expect(phone.shownOverlay).toBe('window');
    expect(phone.video.dailyUsedSec).toBe(0);
  });

  it('says on the window where to find a knight that Android refuses', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      refusesActivityStarts: true,
    });
    await phone.openAppFor(1);
    expect(phone.device.getState().coverWindow.openHint).toBe(
      'If he does not appear, open Blocker Quests.',
    );
  });

  it('blocks an app that hides the window', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {hidesCoverWindow: true});
    await phone.openAppFor(0.1);
    expect(phone.shownOverlay).toBe('activity');
  });

  it('blocks again at once when an unclosed app that hides the window is reopened', async () => {
    const faults = {hidesCoverWindow: true, missingCloseProbability: 1};
    const phone = await startPhone(ALL_DAY_CURFEW, faults);
    await phone.openAppFor(5);
    phone.device.setFaults({minEventLatenessMs: 300, maxEventLatenessMs: 300});
    await phone.device.navigateHome();
    await phone.openAppFor(1);
    expect(phone.shownOverlay).toBe('activity');
  });

  it('keeps the window over a blocked app in the other pane', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      opensOverlayInOnePane: true,
    });
    await phone.device.openSplitScreen([NOTES, VIDEO]);
    await phone.advanceSeconds(10);
    expect(phone.shownOverlay).toBe('window');
  });

  it('stays in its pane while the other pane changes activity', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      opensOverlayInOnePane: true,
    });
    await phone.device.openSplitScreen([VIDEO, NOTES]);
    await phone.advanceSeconds(10);
    await phone.device.switchActivity(NOTES);
    await phone.advanceSeconds(10);
    expect(phone.device.measurements.showBlockOverlayTimesMs).toHaveLength(1);
  });

  it('uncovers a call screen while queries fail', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      refusesActivityStarts: true,
    });
    await phone.openAppFor(5);
    phone.device.setFaults({failingQueryCount: 2});
    await phone.device.openApp(PHONE_PACKAGE_NAME);
    await phone.advanceSeconds(0.5);
    expect(phone.shownOverlay).toBeNull();
  });

  it('counts no use of an unclosed app behind it while queries fail', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      missingCloseProbability: 1,
    });
    await phone.openAppFor(5);
    phone.device.setFaults({failingQueryCount: 2});
    await phone.advanceSeconds(20);
    expect(phone.video.dailyUsedSec).toBe(0);
  });

  it('appears after usage access is lost and regained between two native checks', async () => {
    const phone = await startPhone({});
    await phone.openAppFor(6);
    await phone.device.setPermission('usage', false);
    await phone.saveRule(ALL_DAY_CURFEW);
    await phone.device.setPermission('usage', true);
    await phone.advanceSeconds(5);
    expect(phone.shownOverlay).toBe('activity');
  });

  it('is marked as covered until the late pause of the app is read', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, LATE_EVENTS);
    await phone.openAppFor(4);
    expect(phone.getState().overlay.isCovered).toBe(true);
    await phone.advanceSeconds(3);
    expect(phone.getState().overlay.isCovered).toBe(false);
  });

  it('returns when the user comes back through Recents', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {hasLiveTile: true});
    await phone.openAppFor(5);
    await phone.device.openRecents();
    await phone.advanceSeconds(0.3);
    await phone.device.closeRecents();
    await phone.advanceSeconds(0.5);
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('returns at once when the app is reopened right after "Home"', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      refusesActivityStarts: true,
      minEventLatenessMs: 300,
      maxEventLatenessMs: 300,
    });
    await phone.openAppFor(5);
    await phone.device.tapCoverWindowButton('home');
    await phone.openAppFor(1);
    expect(phone.shownOverlay).toBe('window');
  });

  it('does not cover the home screen while the pause is late', async () => {
    const faults = {...LATE_EVENTS, refusesActivityStarts: true};
    const phone = await startPhone(ALL_DAY_CURFEW, faults);
    await phone.openAppFor(5);
    await phone.device.tapCoverWindowButton('home');
    await phone.advanceSeconds(2.9);
    expect(phone.shownOverlay).toBeNull();
  });

  it.each([
    ['in order', {}],
    ['swapped', {swapEventProbability: 1}],
    ['missing the pause', {missingPauseProbability: 1}],
  ])(
    'leaves an app that it started over too late, with events %s',
    async (_name, faults) => {
      const phone = await startPhone(ALL_DAY_CURFEW, {
        ...faults,
        activityStartDelayMs: 400,
      });
      await phone.openAppFor(0.2);
      await phone.openAppFor(2, 'chat');
      expect(phone.device.listPackagesInUse()).toEqual([CHAT]);
    },
  );

  it('leaves an app whose blocked split-screen partner had already closed', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, LATE_EVENTS);
    await phone.device.openSplitScreen([CHAT, VIDEO]);
    await phone.advanceSeconds(1);
    await phone.openAppFor(10, 'chat');
    expect(phone.device.listPackagesInUse()).toEqual([CHAT]);
  });

  it('leaves a former split-screen partner that it started over too late, with events swapped', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      swapEventProbability: 1,
      activityStartDelayMs: 2000,
    });
    await phone.device.openSplitScreen([VIDEO, NOTES]);
    await phone.advanceSeconds(0.3);
    await phone.openAppFor(5, 'notes');
    expect(phone.shownOverlay).toBeNull();
  });

  it('does not appear for a slow answer after the user has moved on', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    await phone.device.delayUsageCalls(1, 1500);
    await phone.openAppFor(0.5);
    await phone.openAppFor(5, 'chat');
    expect(phone.device.measurements.showBlockOverlayTimesMs).toEqual([]);
  });

  it('does not appear for an answer that waited behind a slow write', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    phone.device.setFaults({writeDelayMs: 1500});
    await phone.saveRule({dailyCapMin: 30});
    await phone.openAppFor(0.5);
    await phone.openAppFor(5, 'chat');
    expect(phone.device.measurements.showBlockOverlayTimesMs).toEqual([]);
  });

  it('appears on a phone whose every answer is slow', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW);
    await phone.device.delayUsageCalls(Infinity, 600);
    await phone.openAppFor(1.5);
    expect(phone.shownOverlay).not.toBeNull();
  });

  it('gives way to a call in the blocked phone app', async () => {
    const phone = await startPhone({});
    const phoneApp = {packageName: PHONE_PACKAGE_NAME, label: 'Phone'};
    await phone.dispatchThunk(watchApps([{...phoneApp, iconUri: null}]));
    await phone.dispatchThunk(saveRule(PHONE_PACKAGE_NAME, ALL_DAY_CURFEW));
    await phone.device.openApp(PHONE_PACKAGE_NAME);
    await phone.advanceSeconds(5);
    await phone.device.setCallActive(true);
    await phone.advanceSeconds(0.5);
    expect(phone.device.listPackagesInUse()).toEqual([PHONE_PACKAGE_NAME]);
  });

  it('leaves when the blocked app is uninstalled', async () => {
    const phone = await startPhone(ALL_DAY_CURFEW, {
      refusesActivityStarts: true,
    });
    await phone.openAppFor(5);
    await phone.device.uninstallApp(VIDEO);
    await phone.advanceSeconds(0.5);
    expect(phone.shownOverlay).toBeNull();
  });
});
