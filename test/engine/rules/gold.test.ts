import {equipItem, buyItem} from '../../../src/features/Rewards/model';
import {TestPhone} from './TestPhone';

describe('gold', () => {
  it('amounts to 96 for a whole day away', async () => {
    const phone = await TestPhone.startWithRule(
      {},
      {startTime: '2027-01-11T00:00:00'},
    );
    await phone.turnScreenOffFor(86_400);
    expect(phone.snapshot.gold).toBe(96);
  });

  it('carries the remainder past a visit to a watched app', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.advanceSeconds(400);
    await phone.openAppFor(1000);
    await phone.turnScreenOffFor(200);
    expect(phone.snapshot.gold).toBe(1);
  });

  it('is earned in an app that is not watched', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.openAppFor(1200, 'notes');
    await phone.device.openMainActivity();
    expect(phone.snapshot.gold).toBe(2);
  });

  it('is earned while the phone is off', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.performAction('reboot', {offDurationSec: 3600});
    expect(phone.snapshot.gold).toBe(6);
  });

  it('is not earned by moving the clock forward', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.device.setClock('2027-01-18T22:00:00');
    expect(phone.snapshot.gold).toBe(0);
  });

  it('is not earned for night minutes by moving the clock to the daytime', async () => {
    const phone = await TestPhone.startWithRule(
      {},
      {startTime: '2027-01-11T01:00:00'},
    );
    await phone.advanceSeconds(840);
    await phone.device.setClock('2027-01-11T12:00:00');
    expect(phone.snapshot.gold).toBe(0);
  });

  it('stops at 100 on a date that the clock repeats', async () => {
    const phone = await TestPhone.startWithRule(
      {},
      {startTime: '2027-01-11T07:00:00'},
    );
    await phone.turnScreenOffFor(50_000);
    await phone.device.setClock('2027-01-11T07:00:00');
    await phone.turnScreenOffFor(50_000);
    expect(phone.snapshot.gold).toBe(100);
  });

  it('waits while usage access is missing', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.device.setPermission('usage', false);
    await phone.turnScreenOffFor(3600);
    expect(phone.snapshot.gold).toBe(0);
  });

  it('catches up when usage access returns', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.device.setPermission('usage', false);
    await phone.openAppFor(1200);
    await phone.turnScreenOffFor(3600);
    await phone.device.setPermission('usage', true);
    await phone.device.openMainActivity();
    expect(phone.snapshot.gold).toBe(6);
  });

  it('stops at the moment that the last app is unwatched', async () => {
    const phone = await TestPhone.startWithRule({});
    await phone.performAction('unwatchApp', {app: 'video'});
    await phone.device.killProcess();
    await phone.turnScreenOffFor(3 * 86_400);
    expect(phone.snapshot.gold).toBe(96);
  });
});

describe('a purchase', () => {
  it('is made once for a double tap', async () => {
    const phone = await TestPhone.startWithRule({}, {gold: 100});
    await phone.dispatchThunk(dispatch => [
      dispatch(buyItem('oak-shield')),
      dispatch(buyItem('oak-shield')),
    ]);
    expect(phone.snapshot.gold).toBe(60);
  });

  it('can spend the last gold', async () => {
    const phone = await TestPhone.startWithRule({}, {gold: 40});
    await phone.dispatchThunk(buyItem('hall-1'));
    expect(phone.snapshot).toMatchObject({gold: 0, ownedItemIds: ['hall-1']});
  });

  it('stores the wallet and the item in one write', async () => {
    const phone = await TestPhone.startWithRule({}, {gold: 100});
    await phone.dispatchThunk(buyItem('oak-shield'));
    expect(phone.device.measurements.writes.at(-1).keys).toEqual(
      expect.arrayContaining(['wallet', 'inventory']),
    );
  });

  it('replaces only the arm of its own kind', async () => {
    const phone = await TestPhone.startWithRule({}, {gold: 200});
    for (const itemId of ['oak-shield', 'iron-sword', 'war-hammer']) {
      await phone.dispatchThunk(buyItem(itemId));
    }
    expect(phone.getState().inventory.equipment).toEqual({
      weaponId: 'war-hammer',
      shieldId: 'oak-shield',
      petId: null,
    });
  });

  it('is needed before an item can be equipped', async () => {
    const phone = await TestPhone.startWithRule({}, {gold: 2000});
    await phone.dispatchThunk(equipItem('dragon'));
    expect(phone.getState().inventory.equipment.petId).toBeNull();
  });
});
