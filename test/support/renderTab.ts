import {screen} from '@testing-library/react-native';
import type {PhoneSetup} from '../../dev/harness';
import {renderApp, type TestPhone} from './renderApp';

/** Renders the app and selects the tab with this title. */
export async function renderTab(
  title: string,
  setup?: PhoneSetup,
): Promise<TestPhone> {
  const phone = await renderApp(setup);
  await phone.press(screen.getByRole('tab', {name: title}));
  return phone;
}
