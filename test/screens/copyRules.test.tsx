import {screen} from '@testing-library/react-native';
import {VIDEO} from '../support/constants';
import {pressButton} from '../support/pressButton';
import type {TestPhone} from '../support/renderApp';
import {
  getPendingChanges,
  getRule,
  renderEditor,
  renderEditorWithFiveCurfews,
  typeDailyCap,
} from '../support/ruleEditor';

const CHAT = 'com.example.chat';
const GAME = 'com.example.game';

/** Chat has no limits, and Game has a daily cap of 15. */
const setup = {watchedApps: {[CHAT]: {}, [GAME]: {dailyCapMin: 15}}};

async function selectTargets(phone: TestPhone, labels: string[]) {
  await pressButton(phone, 'Copy to other apps');
  for (const name of labels) {
    await phone.press(screen.getByRole('checkbox', {name}));
  }
}

describe('Copy to other apps', () => {
  it('is not offered when no other app is watched', async () => {
    await renderEditor({dailyCapMin: 30});

    expect(
      screen.queryByRole('button', {name: 'Copy to other apps'}),
    ).toBeNull();
  });

  it('is disabled while a field is invalid', async () => {
    const phone = await renderEditor({dailyCapMin: 30}, setup);

    await typeDailyCap(phone, '0');

    expect(
      screen.getByRole('button', {name: 'Copy to other apps'}),
    ).toBeDisabled();
  });

  it('copies to the chosen apps only', async () => {
    const phone = await renderEditor({dailyCapMin: 10}, setup);

    await selectTargets(phone, ['Chat']);
    await pressButton(phone, 'Copy to 1 app');

    expect(getRule(phone, CHAT).dailyCapMin).toBe(10);
    expect(getRule(phone, GAME).dailyCapMin).toBe(15);
  });

  it('delays a copied value that is looser for its target', async () => {
    const phone = await renderEditor({dailyCapMin: 30}, setup);

    await selectTargets(phone, ['Game']);
    await pressButton(phone, 'Copy to 1 app');

    expect(getRule(phone, GAME).dailyCapMin).toBe(15);
    expect(getPendingChanges(phone)).toMatchObject([
      {appId: GAME, payload: {field: 'dailyCapMin', value: 30}},
    ]);
  });

  it('names the apps for which a value applies now and for which it waits', async () => {
    const phone = await renderEditor({dailyCapMin: 30}, setup);

    await pressButton(phone, 'Copy to other apps');
    await pressButton(phone, 'Select all');

    expect(screen.getByText('Daily cap: 30 min (Chat)')).toBeOnTheScreen();
    expect(screen.getByText('Daily cap: 30 min (Game)')).toBeOnTheScreen();
  });

  it('warns about the apps that a copied curfew blocks at once', async () => {
    const curfews = [{start: '08:00', end: '10:00', days: [1]}];
    const phone = await renderEditor({curfews}, setup);

    await selectTargets(phone, ['Chat', 'Game']);

    expect(screen.getByText('Blocks Chat and Game at once')).toBeOnTheScreen();
  });

  it('says that it includes unsaved changes', async () => {
    const phone = await renderEditor({dailyCapMin: 30}, setup);
    await typeDailyCap(phone, '20');

    await pressButton(phone, 'Copy to other apps');

    expect(
      screen.getByText('The rules for Video, with your unsaved changes'),
    ).toBeOnTheScreen();
    expect(screen.getByText('20 min')).toBeOnTheScreen();
  });

  it('saves unsaved changes for the edited app and its targets', async () => {
    const phone = await renderEditor({dailyCapMin: 30}, setup);
    await typeDailyCap(phone, '20');

    await selectTargets(phone, ['Chat']);
    await pressButton(phone, 'Save and copy to 1 app');

    expect(getRule(phone, VIDEO).dailyCapMin).toBe(20);
    expect(getRule(phone, CHAT).dailyCapMin).toBe(20);
  });

  it('keeps every old value and the selection when the write fails', async () => {
    const phone = await renderEditor({dailyCapMin: 10}, setup);
    await selectTargets(phone, ['Chat', 'Game']);
    await phone.runAction(({device}) =>
      device.setFaults({failingWriteCount: Infinity}),
    );

    await pressButton(phone, 'Copy to 2 apps');

    expect(getRule(phone, CHAT).dailyCapMin).toBeNull();
    expect(getRule(phone, GAME).dailyCapMin).toBe(15);
    expect(screen.getByRole('checkbox', {name: 'Chat'})).toBeChecked();
  });

  it('copies the limits of a rule that holds five windows', async () => {
    const phone = await renderEditorWithFiveCurfews({dailyCapMin: 10}, setup);

    await selectTargets(phone, ['Chat']);
    await pressButton(phone, 'Copy to 1 app');

    expect(getRule(phone, CHAT)).toMatchObject({dailyCapMin: 10, curfews: []});
  });
});
