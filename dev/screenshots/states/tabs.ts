import type {ScreenState} from '../screenState';

export const states: ScreenState[] = [
  {
    name: 'second-selected',
    isMain: true,
    setup: {hasDemoData: true},
    async arrange({app}) {
      await app.getByRole('tab', {name: 'Oath'}).click();
      await app.getByRole('tab', {name: 'Oath', selected: true}).waitFor();
    },
  },
];
