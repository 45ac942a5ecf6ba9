import {render} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard} from 'react-native';
import {PhoneDisplayProvider} from '..';

const onKeyboardHide = jest.fn();
Keyboard.addListener('keyboardDidHide', onKeyboardHide);

beforeEach(() => onKeyboardHide.mockClear());

it('reports the keyboard as closed when a root unmounts with it open', () => {
  const root = render(<PhoneDisplayProvider />);
  DeviceEventEmitter.emit('keyboardDidShow', {
    endCoordinates: {screenX: 0, screenY: 500, width: 400, height: 300},
  });

  root.unmount();

  expect(onKeyboardHide).toHaveBeenCalledWith({
    duration: 0,
    easing: 'keyboard',
    endCoordinates: {screenX: 0, screenY: 800, width: 400, height: 0},
  });
});

it('reports nothing when a root unmounts with the keyboard closed', () => {
  render(<PhoneDisplayProvider />).unmount();

  expect(onKeyboardHide).not.toHaveBeenCalled();
});
