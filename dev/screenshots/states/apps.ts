import {MINUTE_MS} from '../../../src/shared/lib/time';
import type {PreviewDriver} from '../../driver/PreviewDriver';
import type {PreviewSetup} from '../../preview/currentPhone';
import {FICTIONAL_APPS} from '../../preview/fictionalApps';
import type {ScreenState} from '../screenState';

const {chatter, clips, forum, pixgram, tube} = FICTIONAL_APPS;
const LIMITS = {sittingLimitMin: 10, dailyCapMin: 30};
const CURFEW = {start: '22:00', end: '07:00', days: [0, 1, 2, 3, 4, 5, 6]};

const LONG_LABEL_APPS = [
  'Photo and Video Editor Professional Deluxe Edition',
  'Видеоплеер и музыка',
  'Donaudampfschifffahrtsgesellschaft',
].map((label, index) => ({label, packageName: `com.example.long${index}`}));

const LONG_LABEL_SETUP: PreviewSetup = {
  startTime: '2027-01-12T23:20:00',
  is24HourFormat: false,
  extraApps: LONG_LABEL_APPS,
  watchedApps: Object.fromEntries(
    LONG_LABEL_APPS.map(app => [
      app.packageName,
      {sittingLimitMin: 240, dailyCapMin: 1440},
    ]),
  ),
};

const FIFTY_APPS = Array.from({length: 50}, (_, index) => ({
  packageName: `com.example.app${index}`,
  label: `Application ${index + 1}`,
}));

function openMainActivity(preview: PreviewDriver): Promise<void> {
  return preview.runInPage(({device}) => device.openMainActivity());
}

export const states: ScreenState[] = [
  {
    name: 'empty',
    isMain: true,
    arrange: ({app}) => app.getByText('No apps watched yet').waitFor(),
  },
  {
    name: 'empty-blocking-stopped',
    setup: {permissions: {usage: false}},
    arrange: ({app}) => app.getByText('No apps watched yet').waitFor(),
  },
  {
    name: 'loading',
    async arrange(preview) {
      await preview.runInPage(async ({device, harness}, packageName) => {
        await device.delayUsageCalls(Infinity, 1500);
        await harness.watchApp(packageName, {dailyCapMin: 30});
      }, clips.packageName);
      await preview.app.getByLabel('Counting today’s use').waitFor();
    },
  },
  {
    name: 'list',
    isMain: true,
    setup: {hasDemoData: true},
    arrange: ({app}) => app.getByText('Locked until 14:30').waitFor(),
  },
  {
    name: 'blocking-stopped',
    setup: {
      watchedApps: {[clips.packageName]: LIMITS, [tube.packageName]: LIMITS},
      permissions: {usage: false},
    },
    arrange: ({app}) => app.getByRole('button', {name: 'Grant'}).waitFor(),
  },
  {
    name: 'open-block-and-extension',
    isMain: true,
    setup: {
      watchedApps: {[clips.packageName]: LIMITS, [tube.packageName]: LIMITS},
    },
    async arrange(preview) {
      await preview.spendTimeInApp(tube.packageName, 10 * MINUTE_MS);
      await preview.runInPage(({harness, thunks}) =>
        harness.dispatch(thunks.startExtension()),
      );
      await preview.runInPage(({device}) => device.navigateHome());
      await preview.spendTimeInApp(clips.packageName, 9 * MINUTE_MS);
      await preview.spendTimeInApp(tube.packageName, MINUTE_MS);
      await preview.spendTimeInApp(clips.packageName, 2 * MINUTE_MS);
      await openMainActivity(preview);
      await preview.app.getByText('The knight awaits your answer').waitFor();
    },
  },
  {
    name: 'no-limits-and-not-installed',
    setup: {
      watchedApps: {[forum.packageName]: {}, [pixgram.packageName]: LIMITS},
    },
    async arrange(preview) {
      await preview.runInPage(({device}) => device.navigateHome());
      await preview.runInPage(
        ({device}, packageName) => device.uninstallApp(packageName),
        pixgram.packageName,
      );
      await openMainActivity(preview);
      await preview.app.getByText('Not installed').waitFor();
    },
  },
  {
    name: 'pending-changes',
    setup: {
      watchedApps: {[chatter.packageName]: {...LIMITS, curfews: [CURFEW]}},
    },
    async arrange(preview) {
      await preview.runInPage(
        async ({harness, thunks}, {appId, edit}) => {
          await harness.dispatch(thunks.saveRule(appId, edit));
          await harness.dispatch(thunks.unwatchApp(appId));
        },
        {
          appId: chatter.packageName,
          edit: {
            sittingLimitMin: null,
            dailyCapMin: 60,
            curfews: [{...CURFEW, start: '23:00'}],
          },
        },
      );
      await preview.app.getByText('Watching stops').waitFor();
    },
  },
  {
    name: 'fifty-apps-scrolled',
    isTransient: true,
    setup: {
      extraApps: FIFTY_APPS,
      watchedApps: Object.fromEntries(
        FIFTY_APPS.map(app => [app.packageName, LIMITS]),
      ),
    },
    arrange: ({app}) =>
      app.getByText('Application 17').scrollIntoViewIfNeeded(),
  },
  {
    name: 'long-labels',
    isMain: true,
    setup: LONG_LABEL_SETUP,
    async arrange(preview) {
      await preview.runInPage(({harness, thunks}) =>
        harness.dispatch(thunks.lockApps(['com.example.long0'], 120)),
      );
      await preview.app.getByText('Locked until 1:20 AM tomorrow').waitFor();
    },
  },
];
