import type {PreviewDriver} from '../../driver/PreviewDriver';
import {FICTIONAL_APPS} from '../../preview/fictionalApps';
import type {ScreenState} from '../screenState';

const {chatter, clips} = FICTIONAL_APPS;

async function openPicker(preview: PreviewDriver): Promise<void> {
  await preview.app.getByRole('button', {name: 'Add apps'}).click();
  await preview.waitForLayer('Add apps');
}

export const states: ScreenState[] = [
  {
    name: 'selection',
    isMain: true,
    setup: {watchedApps: {[chatter.packageName]: {}, [clips.packageName]: {}}},
    async arrange(preview) {
      await openPicker(preview);
      for (const name of ['Gem Rush', 'Forum', 'Headlines']) {
        await preview.app.getByRole('checkbox', {name}).click();
      }
      await preview.app.getByRole('button', {name: 'Add 3 apps'}).waitFor();
    },
  },
  {
    name: 'cautions',
    isMain: true,
    async arrange(preview) {
      await openPicker(preview);
      await preview.app.getByRole('searchbox').fill('n');
      await preview.app.getByText('You may need it for calls').waitFor();
    },
  },
  {
    name: 'long-labels',
    isMain: true,
    setup: {
      extraApps: [
        {
          packageName: 'com.example.long0',
          label: 'Видео: редактор коротких роликов, фотографий и прямых эфиров',
        },
        {packageName: 'com.example.long1', label: 'Видео 動画編集アプリ'},
      ],
      watchedApps: {'com.example.long0': {}},
    },
    async arrange(preview) {
      await openPicker(preview);
      await preview.app.getByRole('searchbox').fill('видео');
      await preview.app.getByRole('checkbox', {name: '動画'}).click();
    },
  },
  {
    name: 'loading',
    setup: {faults: {appListDelayMs: 60_000}},
    async arrange(preview) {
      await openPicker(preview);
      await preview.app.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'no-match',
    async arrange(preview) {
      await openPicker(preview);
      await preview.app.getByRole('searchbox').fill('chess');
      await preview.app.getByText('No matching apps').waitFor();
    },
  },
  {
    name: 'load-failed',
    setup: {faults: {failingAppListCount: 1}},
    async arrange(preview) {
      await openPicker(preview);
      await preview.app.getByRole('button', {name: 'Try again'}).waitFor();
    },
  },
  {
    name: 'no-usage-access',
    setup: {permissions: {usage: false}},
    async arrange(preview) {
      await openPicker(preview);
      await preview.app.getByText('All apps, A to Z').waitFor();
    },
  },
  {
    name: 'late-usage',
    async arrange(preview) {
      await preview.runInPage(({device}) => device.delayUsageCalls(1, 1500));
      await openPicker(preview);
      await preview.advanceTime(2000);
      await preview.app
        .getByRole('button', {name: 'Most used first'})
        .waitFor();
    },
  },
];
