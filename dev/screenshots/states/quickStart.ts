import type {Locator} from '@playwright/test';
import type {ScreenState} from '../screenState';

const THREE_APPS = ['Gem', 'Chatter', 'Headlines'];

async function addApps(app: Locator, labels: string[]): Promise<void> {
  await app.getByRole('button', {name: 'Add apps'}).click();
  for (const name of labels) {
    await app.getByRole('checkbox', {name}).click();
  }
  await app.getByRole('button', {name: /^Add \d/}).click();
  await app.getByRole('heading', {name: 'Quick start'}).waitFor();
}

async function choosePreset(app: Locator, name: string): Promise<void> {
  await app.getByRole('radio', {name}).click();
  await app.getByRole('button', {name: `Use ${name}`}).waitFor();
}

export const states: ScreenState[] = [
  {
    name: 'nothing-chosen',
    setup: {},
    arrange: ({app}) => addApps(app, ['Clips']),
  },
  {
    name: 'chosen',
    isMain: true,
    setup: {},
    async arrange({app}) {
      await addApps(app, THREE_APPS);
      await choosePreset(app, 'Bedtime');
    },
  },
  {
    name: 'would-block-12-hour',
    setup: {is24HourFormat: false},
    async arrange({app}) {
      await addApps(app, [...THREE_APPS, 'Clips', 'Pixgram']);
      await choosePreset(app, 'Study');
    },
  },
];
