import type {ScreenState} from '../screenState';

const watchedApps = {'com.example.clips': {dailyCapMin: 30}};

export const states: ScreenState[] = [
  {
    name: 'usage',
    isMain: true,
    setup: {watchedApps, permissions: {usage: false}},
    arrange: ({app}) => app.getByText('Usage access is off').waitFor(),
  },
  {
    name: 'overlay',
    setup: {watchedApps, permissions: {overlay: false}},
    async arrange({app}) {
      await app.getByRole('tab', {name: 'Oath'}).click();
      await app.getByRole('button', {name: 'Grant'}).waitFor();
    },
  },
  {
    name: 'both-after-attempt',
    setup: {watchedApps, permissions: {usage: false, overlay: false}},
    async arrange({app, screen}) {
      await app.getByRole('button', {name: 'Grant'}).click();
      await screen.getByRole('button', {name: 'Navigate up'}).click();
      await app.getByText('Is the switch greyed out?').waitFor();
    },
  },
];
