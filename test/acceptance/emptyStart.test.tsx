import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

it('check 1: a fresh install shows the empty state and "Add apps"', async () => {
  await renderApp({permissions: {usage: true, overlay: true}});

  expect(screen.getByText('No apps watched yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add apps'})).toBeEnabled();
});
