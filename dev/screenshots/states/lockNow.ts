import type {PreviewDriver} from '../../driver/PreviewDriver';
import {FICTIONAL_APPS} from '../../preview/fictionalApps';
import type {ScreenState} from '../screenState';

const {chatter, clips, pixgram, tube} = FICTIONAL_APPS;

const FOUR_APPS = Object.fromEntries(
  [clips, chatter, pixgram, tube].map(app => [
    app.packageName,
    {sittingLimitMin: 15, dailyCapMin: 60},
  ]),
);

const MANY_APPS = Array.from({length: 50}, (_, index) => ({
  packageName: `com.example.app${index}`,
  label: `Application ${index + 1}`,
}));

function openSheet({app}: PreviewDriver): Promise<void> {
  return app.getByRole('button', {name: 'Lock now'}).click();
}

export const states: ScreenState[] = [
  {
    name: 'choosing',
    isMain: true,
    setup: {watchedApps: FOUR_APPS},
    async arrange(preview) {
      await openSheet(preview);
      await preview.app.getByRole('radio', {name: '50 min'}).click();
      await preview.app.getByText('Lock 4 apps until 14:55').waitFor();
    },
  },
  {
    name: 'running',
    isMain: true,
    setup: {watchedApps: FOUR_APPS},
    async arrange(preview) {
      await openSheet(preview);
      await preview.app.getByText('Lock 4 apps until 14:30').click();
      await preview.advanceTime(18_000);
      await preview.app.getByRole('timer', {name: '24:42'}).waitFor();
    },
  },
  {
    name: 'already-locked',
    setup: {watchedApps: FOUR_APPS, permissions: {overlay: false}},
    async arrange(preview) {
      await preview.runInPage(
        ({harness, thunks}, appId) =>
          harness.dispatch(thunks.lockApps([appId], 120)),
        clips.packageName,
      );
      await openSheet(preview);
      await preview.app.getByText('already locked for longer').waitFor();
    },
  },
  {
    name: 'many-apps',
    setup: {
      startTime: '2027-01-12T23:20:00',
      is24HourFormat: false,
      extraApps: MANY_APPS,
      watchedApps: Object.fromEntries(
        MANY_APPS.map(app => [app.packageName, {}]),
      ),
    },
    async arrange(preview) {
      await openSheet(preview);
      await preview.app.getByRole('checkbox', {name: 'Application 2'}).click();
      await preview.app.getByRole('radio', {name: '2 h'}).click();
      await preview.app.getByText('49 of 50').waitFor();
    },
  },
];
