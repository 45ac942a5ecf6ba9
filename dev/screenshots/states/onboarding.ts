import type {PreviewDriver} from '../../driver/PreviewDriver';
import type {ScreenState} from '../screenState';

async function pressButtons(
  {app}: PreviewDriver,
  names: string[],
): Promise<void> {
  for (const name of names) {
    await app.getByRole('button', {name}).click();
  }
}

export const states: ScreenState[] = [
  {
    name: 'intro',
    isMain: true,
    setup: {isOnboardingDone: false},
    arrange: ({app}) => app.getByRole('button', {name: 'Begin'}).waitFor(),
  },
  {
    name: 'usage-missing',
    isMain: true,
    setup: {isOnboardingDone: false},
    async arrange(preview) {
      await pressButtons(preview, ['Begin']);
      await preview.app.getByText('Allow usage access').waitFor();
    },
  },
  {
    name: 'usage-granted',
    setup: {isOnboardingDone: false, permissions: {usage: true}},
    async arrange(preview) {
      await pressButtons(preview, ['Begin']);
      await preview.app.getByText('Usage access is granted').waitFor();
    },
  },
  {
    name: 'overlay-missing',
    isMain: true,
    setup: {isOnboardingDone: false, permissions: {usage: true}},
    async arrange(preview) {
      await pressButtons(preview, ['Begin', 'Continue']);
      await preview.app.getByText('Missing').waitFor();
    },
  },
  {
    name: 'overlay-granted',
    setup: {isOnboardingDone: false, permissions: {usage: true, overlay: true}},
    async arrange(preview) {
      await pressButtons(preview, ['Begin', 'Continue']);
      await preview.app.getByText('These two are all he needs.').waitFor();
    },
  },
  {
    name: 'disabled-switch-help',
    isMain: true,
    setup: {isOnboardingDone: false},
    async arrange(preview) {
      await pressButtons(preview, ['Begin', 'Is the switch greyed out?']);
      await preview.app.getByText('Allow restricted settings').waitFor();
    },
  },
  {
    name: 'no-settings-screen',
    setup: {isOnboardingDone: false, faults: {lacksSettingsScreens: true}},
    async arrange(preview) {
      await pressButtons(preview, ['Begin', 'Open settings']);
      await preview.app.getByText('Settings did not open').waitFor();
    },
  },
];
