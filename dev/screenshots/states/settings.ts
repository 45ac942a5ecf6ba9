import type {PreviewDriver} from '../../driver/PreviewDriver';
import type {ScreenState} from '../screenState';

const watchedApps = {'com.example.clips': {dailyCapMin: 30}};

async function openTab(
  {app}: PreviewDriver,
  buttonName?: string,
): Promise<void> {
  await app.getByRole('tab', {name: 'Settings'}).click();
  if (buttonName) {
    await app.getByRole('button', {name: buttonName}).click();
  }
}

export const states: ScreenState[] = [
  {
    name: 'running',
    isMain: true,
    setup: {hasDemoData: true, apiLevel: 31},
    async arrange(preview) {
      await openTab(preview);
      await preview.app.getByText('Blocking is running').waitFor();
    },
  },
  {
    name: 'notice-not-allowed',
    isMain: true,
    setup: {watchedApps, noticePermission: 'denied'},
    async arrange(preview) {
      await openTab(preview);
      await preview.app.getByRole('button', {name: 'Allow'}).waitFor();
    },
  },
  {
    name: 'no-apps',
    setup: {noticePermission: 'granted'},
    async arrange(preview) {
      await openTab(preview);
      await preview.app.getByText('Nothing to block yet').waitFor();
    },
  },
  {
    name: 'permission-missing',
    isMain: true,
    setup: {watchedApps, permissions: {overlay: false}},
    async arrange(preview) {
      await openTab(preview);
      await preview.app.getByText('A permission is missing').waitFor();
    },
  },
  {
    name: 'service-stopped',
    setup: {watchedApps, faults: {refusesServiceStarts: true}},
    async arrange(preview) {
      await openTab(preview);
      await preview.app.getByText('Blocking is not running').waitFor();
    },
  },
  {
    name: 'battery-guidance',
    async arrange(preview) {
      await openTab(preview, 'Battery guidance');
      await preview.app.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'licenses',
    isMain: true,
    async arrange(preview) {
      await openTab(preview, 'Version and licences');
      await preview.app.getByText('Libraries').waitFor();
    },
  },
  {
    name: 'license-text',
    async arrange(preview) {
      await openTab(preview, 'Version and licences');
      await preview.app.getByRole('button', {name: 'Fraunces'}).click();
      await preview.app.getByRole('dialog', {name: 'Fraunces'}).waitFor();
    },
  },
  {
    name: 'erase-confirmation',
    isMain: true,
    setup: {watchedApps},
    async arrange(preview) {
      await openTab(preview, 'Erase all data');
      await preview.app.getByLabel('Type ERASE to confirm').fill('ERASE');
    },
  },
  {
    name: 'erase-pending',
    isMain: true,
    isTransient: true,
    setup: {watchedApps},
    async arrange(preview) {
      await preview.runInPage(({harness, thunks}) =>
        harness.dispatch(thunks.requestErase()),
      );
      await openTab(preview);
      await preview.app
        .getByRole('button', {name: 'Cancel'})
        .scrollIntoViewIfNeeded();
    },
  },
];
