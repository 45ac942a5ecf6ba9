import type {Locator} from '@playwright/test';
import type {PreviewDriver} from '../../driver/PreviewDriver';
import type {ScreenState} from '../screenState';

const CLIPS = 'com.example.clips';
const LONG_NAME_APP = {
  packageName: 'com.example.longname',
  label: '超長い名前のショート動画アプリ – Videos, Reels & Live Streams',
};
const NIGHT_CURFEW = {start: '22:00', end: '06:00', days: [0, 1, 2, 3, 4]};
const RULE = {sittingLimitMin: 15, dailyCapMin: 30, curfews: [NIGHT_CURFEW]};
const FOUR_CURFEWS = [
  NIGHT_CURFEW,
  {start: '09:00', end: '12:30', days: [1, 3, 5]},
  {start: '18:00', end: '18:15', days: [6]},
  {start: '08:00', end: '08:00', days: [6, 0]},
];

const setup = {
  watchedApps: {
    [CLIPS]: RULE,
    'com.example.chatter': {sittingLimitMin: 10, dailyCapMin: 60},
    'com.example.pixgram': {},
  },
};

function pressButton(app: Locator, name: string | RegExp): Promise<void> {
  return app.getByRole('button', {name}).click();
}

async function openEditor(
  preview: PreviewDriver,
  label = 'Clips',
): Promise<void> {
  await pressButton(preview.app, label);
  await preview.waitForLayer(`Rules for ${label}`);
}

async function openUsedAppEditor(preview: PreviewDriver): Promise<void> {
  await preview.spendTimeInApp(CLIPS, 12 * 60_000);
  await preview.runInPage(({device}) => device.openMainActivity());
  await openEditor(preview);
}

function typeDailyCap({app}: PreviewDriver, text: string): Promise<void> {
  return app.getByLabel('Daily cap in minutes').fill(text);
}

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate(element => element.scrollIntoView());
}

/** An editor state that differs from the others only in the typed daily cap. */
function createCapState(
  name: string,
  text: string,
  notice: string,
): ScreenState {
  return {
    name,
    setup,
    async arrange(preview) {
      await openUsedAppEditor(preview);
      await typeDailyCap(preview, text);
      await preview.app.getByText(notice).waitFor();
    },
  };
}

export const states: ScreenState[] = [
  {name: 'unchanged', isMain: true, setup, arrange: openUsedAppEditor},
  {
    name: 'no-limits',
    setup,
    arrange: preview => openEditor(preview, 'Pixgram'),
  },
  {
    name: 'long-label-12-hour',
    isMain: true,
    setup: {
      extraApps: [LONG_NAME_APP],
      is24HourFormat: false,
      watchedApps: {
        [LONG_NAME_APP.packageName]: {...RULE, dailyCapMin: 1440},
        [CLIPS]: {},
      },
    },
    arrange: preview => openEditor(preview, LONG_NAME_APP.label),
  },
  createCapState('invalid', '14400', 'Enter whole minutes from 1 to 1440'),
  createCapState('tightening', '20', 'Applies now'),
  createCapState('loosening', '60', 'Waits until'),
  createCapState('would-block', '10', 'Blocks Clips at once'),
  {
    name: 'mixed',
    isMain: true,
    isTransient: true,
    setup,
    async arrange(preview) {
      const {app} = preview;
      await openEditor(preview);
      await app.getByRole('radio', {name: 'Sitting limit 10 min'}).click();
      await app.getByRole('radio', {name: 'Daily cap 60 min'}).click();
      await scrollToTop(
        app.getByRole('heading', {name: 'Sitting limit'}).locator('../../..'),
      );
      await app.getByRole('heading', {name: 'Clips'}).waitFor();
    },
  },
  {
    name: 'pending',
    setup,
    async arrange(preview) {
      await preview.runInPage(
        ({harness, thunks}, appId) =>
          harness.dispatch(thunks.saveRule(appId, {sittingLimitMin: 30})),
        CLIPS,
      );
      await openEditor(preview);
      await preview.app
        .getByRole('radio', {name: 'Sitting limit 10 min'})
        .click();
      await preview.app.getByText('Cancels a pending change').waitFor();
    },
  },
  {
    name: 'four-curfews',
    isMain: true,
    isTransient: true,
    setup: {watchedApps: {[CLIPS]: {curfews: FOUR_CURFEWS}}},
    async arrange(preview) {
      await openEditor(preview);
      await scrollToTop(
        preview.app.getByRole('button', {name: 'Stop watching'}),
      );
      await preview.app.getByRole('heading', {name: 'Clips'}).waitFor();
    },
  },
  {
    name: 'four-curfews-notice',
    setup: {watchedApps: {[CLIPS]: {curfews: FOUR_CURFEWS}}},
    async arrange(preview) {
      await openEditor(preview);
      await preview.app.getByText('up to 4 curfews').waitFor();
    },
  },
  {
    name: 'curfew-sheet',
    isMain: true,
    isTransient: true,
    setup,
    async arrange(preview) {
      await openEditor(preview);
      await pressButton(preview.app, /22:00 – 06:00/);
      await preview.app.getByRole('button', {name: 'Done'}).waitFor();
    },
  },
  {
    name: 'curfew-sheet-no-days-12-hour',
    setup: {
      is24HourFormat: false,
      watchedApps: {
        [CLIPS]: {curfews: [{start: '10:00', end: '22:45', days: [6]}]},
      },
    },
    async arrange(preview) {
      await openEditor(preview);
      await pressButton(preview.app, /10:00 AM/);
      await preview.app.getByRole('checkbox', {name: 'Saturday'}).click();
      await preview.app.getByText('Choose at least one day').waitFor();
    },
  },
  {
    name: 'discard-prompt',
    setup,
    async arrange(preview) {
      await openEditor(preview);
      await typeDailyCap(preview, '20');
      await pressButton(preview.app, 'Close');
      await preview.app.getByText('Discard changes?').waitFor();
    },
  },
  {
    name: 'stop-watching-prompt',
    setup,
    async arrange(preview) {
      await openEditor(preview);
      await pressButton(preview.app, 'Stop watching');
      await preview.app.getByText('Stop watching Clips?').waitFor();
    },
  },
  {
    name: 'stop-watching-pending',
    isTransient: true,
    setup,
    async arrange(preview) {
      await preview.runInPage(
        ({harness, thunks}, appId) =>
          harness.dispatch(thunks.unwatchApp(appId)),
        CLIPS,
      );
      await openEditor(preview);
      await scrollToTop(preview.app.getByText('The rules apply until then'));
    },
  },
  {
    name: 'takes-effect-toast',
    isTransient: true,
    setup,
    async arrange(preview) {
      await openEditor(preview);
      await typeDailyCap(preview, '60');
      await pressButton(preview.app, 'Save');
      await preview.app.getByText('Takes effect').waitFor();
    },
  },
  {
    name: 'could-not-save',
    isTransient: true,
    setup: {...setup, faults: {failingWriteCount: Infinity}},
    async arrange(preview) {
      await openEditor(preview);
      await typeDailyCap(preview, '20');
      await pressButton(preview.app, 'Save');
      await preview.app.getByText('Could not save').waitFor();
    },
  },
  {
    name: 'copy',
    isMain: true,
    setup,
    async arrange(preview) {
      await openEditor(preview);
      await pressButton(preview.app, 'Copy to other apps');
      await pressButton(preview.app, 'Select all');
      await preview.app.getByRole('button', {name: 'Copy to 2 apps'}).waitFor();
    },
  },
  {
    name: 'copy-unsaved',
    setup,
    async arrange(preview) {
      await openEditor(preview);
      await typeDailyCap(preview, '20');
      await pressButton(preview.app, 'Copy to other apps');
      await preview.app.getByText('with your unsaved changes').waitFor();
    },
  },
];
