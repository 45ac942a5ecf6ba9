import type {PreviewDriver} from '../../driver/PreviewDriver';
import type {ScreenState} from '../screenState';

const DAY_MS = 86_400_000;
const CLIPS = 'com.example.clips';
const LONG_LABEL_APP = 'com.example.long';
const JAPANESE_APP = 'com.example.japanese';

function openTab({app}: PreviewDriver): Promise<void> {
  return app.getByRole('tab', {name: 'Oath'}).click();
}

async function setDelays(
  preview: PreviewDriver,
  delaysHours: (24 | 168 | 720)[],
): Promise<void> {
  for (const delayHours of delaysHours) {
    await preview.runInPage(
      ({harness, thunks}, hours) =>
        harness.dispatch(thunks.setCommitmentDelay(hours)),
      delayHours,
    );
  }
}

function raiseDailyCap(preview: PreviewDriver): Promise<unknown> {
  return preview.runInPage(
    ({harness, thunks}, appId) =>
      harness.dispatch(thunks.saveRule(appId, {dailyCapMin: 60})),
    CLIPS,
  );
}

export const states: ScreenState[] = [
  {
    name: 'empty',
    isMain: true,
    async arrange(preview) {
      await setDelays(preview, [168]);
      await openTab(preview);
      await preview.app.getByText('No pending changes').waitFor();
    },
  },
  {
    name: 'list',
    isMain: true,
    setup: {hasDemoData: true},
    async arrange(preview) {
      await openTab(preview);
      await preview.app.getByText('2 waiting').waitFor();
    },
  },
  {
    name: 'long-values',
    isMain: true,
    isTransient: true,
    setup: {
      is24HourFormat: false,
      extraApps: [
        {
          packageName: LONG_LABEL_APP,
          label: 'Wolkenkuckucksheim: Endless Videos, Reels and Stories',
        },
        {packageName: JAPANESE_APP, label: '動画とニュース'},
      ],
      watchedApps: {
        [LONG_LABEL_APP]: {
          curfews: [
            {start: '22:00', end: '06:00', days: [0, 1, 2, 3, 4]},
            {start: '13:00', end: '14:00', days: [5]},
          ],
        },
        [JAPANESE_APP]: {dailyCapMin: 120},
      },
    },
    async arrange(preview) {
      await preview.runInPage(
        async ({harness, thunks}, {curfewAppId, capAppId}) => {
          const curfews = [
            {start: '23:00', end: '06:00', days: [0, 1, 2, 3, 4]},
          ];
          await harness.dispatch(thunks.saveRule(curfewAppId, {curfews}));
          await harness.dispatch(
            thunks.saveRule(capAppId, {dailyCapMin: null}),
          );
        },
        {curfewAppId: LONG_LABEL_APP, capAppId: JAPANESE_APP},
      );
      await preview.advanceTime(DAY_MS - 45 * 60_000);
      await openTab(preview);
      await preview.app.getByRole('listitem').first().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'unwatch-and-erase',
    setup: {watchedApps: {[CLIPS]: {dailyCapMin: 30}}},
    async arrange(preview) {
      await preview.runInPage(
        ({harness, thunks}, appId) =>
          harness.dispatch(thunks.unwatchApp(appId)),
        CLIPS,
      );
      await setDelays(preview, [720]);
      await preview.runInPage(({harness, thunks}) =>
        harness.dispatch(thunks.requestErase()),
      );
      await openTab(preview);
      await preview.app.getByText('2 waiting').waitFor();
    },
  },
  {
    name: 'lengthen-prompt',
    isMain: true,
    setup: {hasDemoData: true},
    async arrange(preview) {
      await openTab(preview);
      await preview.app.getByRole('radio', {name: '30 days'}).click();
      await preview.app.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'shorten-prompt',
    async arrange(preview) {
      await setDelays(preview, [168]);
      await openTab(preview);
      await preview.app.getByRole('radio', {name: '24 hours'}).click();
      await preview.app.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'shortening-pending',
    async arrange(preview) {
      await setDelays(preview, [168, 24]);
      await preview.advanceTime(2 * DAY_MS);
      await openTab(preview);
      await preview.app.getByText('1 waiting').waitFor();
    },
  },
  {
    name: 'wait-restarted',
    setup: {watchedApps: {[CLIPS]: {dailyCapMin: 30}}},
    async arrange(preview) {
      await raiseDailyCap(preview);
      await preview.runInPage(async ({device}) => {
        await device.reboot({time: '2027-01-10T14:05:00'});
        await device.openMainActivity();
      });
      await openTab(preview);
      await preview.app.getByText('Wait restarted').waitFor();
    },
  },
];
