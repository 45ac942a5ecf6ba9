import {screen} from '@testing-library/react-native';
import {lockApps} from '../../src/features/LockNow/model';
import {saveRule} from '../../src/features/RuleEditing/model';
import {VIDEO} from '../support/constants';
import {renderTab} from '../support/renderTab';

const watchedApps = {[VIDEO]: {dailyCapMin: 30}};

describe.each([
  ['the clock is moved', device => device.setClock('2027-01-11T17:00:00')],
  ['the time zone changes', device => device.setTimeZone('Asia/Tokyo')],
])('when %s from 09:00 to 17:00', (_title, changeTime) => {
  it('the displayed end of a lock shifts with it', async () => {
    const phone = await renderTab('Apps', {watchedApps});
    await phone.dispatch(lockApps([VIDEO], 25));

    await phone.runAction(({device}) => changeTime(device));

    expect(screen.getByText('Locked until 17:25')).toBeOnTheScreen();
  });

  it('the displayed effective time of a pending change shifts with it', async () => {
    const phone = await renderTab('Oath', {watchedApps});
    await phone.dispatch(saveRule(VIDEO, {dailyCapMin: 60}));

    await phone.runAction(({device}) => changeTime(device));

    expect(
      screen.getByText('Takes effect Tue 12 Jan, 17:00'),
    ).toBeOnTheScreen();
  });
});
