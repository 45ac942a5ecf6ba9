import type {Locator} from '@playwright/test';
import type {PreviewDriver} from '../../driver/PreviewDriver';
import type {ScreenState} from '../screenState';

const CLIPS = 'com.example.clips';
const LONG_LABEL_APP = {
  packageName: 'com.example.long',
  label: 'Международная видеоплатформа 動画プレーヤー',
};

async function openHistory(preview: PreviewDriver): Promise<Locator> {
  await preview.app.getByRole('button', {name: 'History'}).click();
  await preview.waitForLayer('History');
  return preview.app.getByRole('dialog', {name: 'History'});
}

/** Uses the app once a day, starting today, and ends on the last of those days. */
async function simulateDailyUse(
  preview: PreviewDriver,
  packageName: string,
  dailyMinutes: number[],
): Promise<void> {
  await preview.runInPage(
    async ({device, harness}, use) => {
      for (const [index, minutes] of use.dailyMinutes.entries()) {
        const isLastDay = index === use.dailyMinutes.length - 1;
        await device.killProcess();
        await harness.spendTimeInApp(use.packageName, minutes * 60_000);
        await device.navigateHome();
        await device.advanceTime(isLastDay ? 0 : (1440 - minutes) * 60_000);
        await device.openMainActivity();
      }
    },
    {packageName, dailyMinutes},
  );
}

export const states: ScreenState[] = [
  {
    name: 'week-one-app',
    isMain: true,
    setup: {hasDemoData: true},
    async arrange(preview) {
      const history = await openHistory(preview);
      await history.getByRole('button', {name: 'Chatter'}).click();
      await history.getByText('Daily average in Chatter').waitFor();
    },
  },
  {
    name: 'week-all-apps',
    setup: {hasDemoData: true},
    async arrange(preview) {
      const history = await openHistory(preview);
      await history.getByText('Daily average in all apps').waitFor();
    },
  },
  {
    name: 'month',
    isMain: true,
    setup: {hasDemoData: true},
    async arrange(preview) {
      const history = await openHistory(preview);
      await history.getByRole('radio', {name: '30 days'}).click();
      // The click is forced because the chart's touch area lies over the bar.
      await history.getByRole('img', {name: 'Mon 4 Jan'}).click({force: true});
      await history.getByText('Mon 4 Jan').waitFor();
    },
  },
  {
    name: 'scrolled-to-end',
    isMain: true,
    isTransient: true,
    setup: {watchedApps: {[CLIPS]: {dailyCapMin: 30}}},
    async arrange(preview) {
      await simulateDailyUse(preview, CLIPS, [25, 12]);
      const history = await openHistory(preview);
      await history.getByRole('radio', {name: '30 days'}).click();
      await history
        .getByText('Quests solved')
        .evaluate(element => element.scrollIntoView());
    },
  },
  {
    name: 'part-of-week',
    setup: {
      extraApps: [LONG_LABEL_APP],
      watchedApps: {[LONG_LABEL_APP.packageName]: {}, [CLIPS]: {}},
    },
    async arrange(preview) {
      await simulateDailyUse(
        preview,
        LONG_LABEL_APP.packageName,
        [74, 0, 41, 6],
      );
      const history = await openHistory(preview);
      await history.getByRole('button', {name: LONG_LABEL_APP.label}).click();
      await history.getByText(`in ${LONG_LABEL_APP.label}`).waitFor();
    },
  },
  {
    name: 'rise',
    setup: {watchedApps: {[CLIPS]: {dailyCapMin: 60}}},
    async arrange(preview) {
      await simulateDailyUse(
        preview,
        CLIPS,
        [20, 31, 25, 18, 40, 22, 26, 35, 52, 44, 58, 30, 49, 12],
      );
      const history = await openHistory(preview);
      await history.getByText('more than the 7 days before').waitFor();
    },
  },
  {
    name: 'first-day',
    setup: {watchedApps: {[CLIPS]: {dailyCapMin: 30}}},
    async arrange(preview) {
      await simulateDailyUse(preview, CLIPS, [12]);
      const history = await openHistory(preview);
      await history.getByText('Today so far in Clips').waitFor();
    },
  },
  {
    name: 'no-data',
    isMain: true,
    setup: {watchedApps: {[CLIPS]: {}, 'com.example.tube': {}}},
    async arrange(preview) {
      const history = await openHistory(preview);
      await history.getByText('No history yet').waitFor();
    },
  },
];
