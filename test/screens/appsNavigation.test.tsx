import {screen} from '@testing-library/react-native';
import {VIDEO} from '../support/constants';
import {renderApp, type TestPhone} from '../support/renderApp';

async function pressTexts(phone: TestPhone, texts: string[]) {
  for (const text of texts) {
    await phone.press(screen.getByText(text));
  }
}

/** Grants the permission on Android's settings page, and returns to the app. */
async function grantPermission(
  phone: TestPhone,
  permission: 'usage' | 'overlay',
) {
  await phone.runAction(({device}) => device.setPermission(permission, true));
  await phone.openMainActivity();
}

describe('the Apps tab', () => {
  it('opens the editor from a card', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: {}}});

    await pressTexts(phone, ['Video']);

    expect(screen.getByText('Stop watching')).toBeOnTheScreen();
  });

  it('opens History from the header', async () => {
    const phone = await renderApp({watchedApps: {[VIDEO]: {}}});

    await pressTexts(phone, ['History']);

    expect(screen.getByRole('radio', {name: '30 days'})).toBeOnTheScreen();
  });

  it('opens Quick start after the picker', async () => {
    const phone = await renderApp();

    await pressTexts(phone, ['Add apps', 'Video', 'Chat', 'Add 2 apps']);

    expect(screen.getByText('For the 2 apps you added')).toBeOnTheScreen();
  });
});

describe('"Set limits myself"', () => {
  it('opens the editor when one app was added', async () => {
    const phone = await renderApp();
    await pressTexts(phone, ['Add apps', 'Video', 'Add 1 app']);

    await pressTexts(phone, ['Set limits myself']);

    expect(screen.getByText('Stop watching')).toBeOnTheScreen();
  });

  it('returns to the list when several apps were added', async () => {
    const phone = await renderApp();
    await pressTexts(phone, ['Add apps', 'Video', 'Chat', 'Add 2 apps']);

    await pressTexts(phone, ['Set limits myself']);

    expect(screen.getAllByText('Set limits')).toHaveLength(2);
  });
});

describe('a fresh install', () => {
  it('protects three apps in 12 taps', async () => {
    const phone = await renderApp({isOnboardingDone: false});
    const pressSpy = jest.spyOn(phone, 'press');

    await pressTexts(phone, ['Begin', 'Open settings']);
    await grantPermission(phone, 'usage');
    await pressTexts(phone, ['Continue', 'Open settings']);
    await grantPermission(phone, 'overlay');
    await pressTexts(phone, ['Continue', 'Add apps', 'Video', 'Chat', 'Game']);
    await pressTexts(phone, ['Add 3 apps', 'Bedtime', 'Use Bedtime']);

    expect(pressSpy).toHaveBeenCalledTimes(12);
    expect(screen.getAllByText('Today 0/90 min')).toHaveLength(3);
  });
});
