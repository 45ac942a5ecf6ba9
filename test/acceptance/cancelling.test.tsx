import {screen} from '@testing-library/react-native';
import {saveRule} from '../../src/features/RuleEditing/model';
import {DAY_MS} from '../../src/shared/lib/time';
import {VIDEO} from '../support/constants';
import {renderApp} from '../support/renderApp';

it('check 9: "Cancel" removes a pending change and leaves the rule unchanged', async () => {
  const phone = await renderApp({watchedApps: {[VIDEO]: {dailyCapMin: 30}}});
  await phone.dispatch(saveRule(VIDEO, {dailyCapMin: 60}));
  await phone.press(screen.getByRole('tab', {name: 'Oath'}));

  await phone.press(screen.getByRole('button', {name: 'Cancel'}));

  expect(screen.getByText('No pending changes')).toBeOnTheScreen();
  await phone.returnAfterScreenOff(DAY_MS);
  expect(phone.getState().rules[VIDEO]?.dailyCapMin).toBe(30);
});
