import {screen} from '@testing-library/react-native';
import type {TestPhone} from './renderApp';

export function pressButton(phone: TestPhone, name: string | RegExp) {
  return phone.press(screen.getByRole('button', {name}));
}
