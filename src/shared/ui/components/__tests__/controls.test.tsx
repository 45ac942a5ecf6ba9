import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Image} from 'react-native';
import {
  AppIcon,
  Button,
  DurationPicker,
  FilterChip,
  FixedWidthDigits,
  InlineButton,
  Switch,
  TextField,
} from '..';
import {DisplayContext} from '../../display';
import {renderWithUi} from './renderWithUi';

const INCLUDE_HIDDEN = {includeHiddenElements: true};

jest.useFakeTimers();

describe('Button', () => {
  it('calls onPress when pressed', async () => {
    const onPress = jest.fn();
    renderWithUi(
      <Button
        label="Refuse"
        caption="Locks it"
        icon="lock"
        onPress={onPress}
      />,
    );

    await userEvent.press(screen.getByRole('button', {name: 'Refuse'}));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('ignores a press while disabled', async () => {
    const onPress = jest.fn();
    renderWithUi(<Button label="Save" disabled onPress={onPress} />);

    await userEvent.press(
      screen.getByRole('button', {name: 'Save', disabled: true}),
    );

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('InlineButton', () => {
  it('is named by its aria-label', () => {
    renderWithUi(
      <InlineButton
        label="Answer"
        aria-label="Answer for Clips"
        onPress={jest.fn()}
      />,
    );

    expect(
      screen.getByRole('button', {name: 'Answer for Clips'}),
    ).toBeOnTheScreen();
  });
});

describe('AppIcon', () => {
  it('shows the initial when uri is null', () => {
    renderWithUi(<AppIcon uri={null} label=" clips" />);

    expect(screen.getByText('C', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('shows the initial when the image fails to load', () => {
    renderWithUi(<AppIcon uri="file:///missing.png" label="Clips" />);

    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(screen.getByText('C', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  it('keeps a surrogate pair whole in the initial', () => {
    renderWithUi(<AppIcon uri={null} label="𝕏 feed" />);

    expect(screen.getByText('𝕏', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

describe('Switch', () => {
  it('reports the opposite value when pressed', async () => {
    const onValueChange = jest.fn();
    renderWithUi(
      <Switch label="Daily cap" value onValueChange={onValueChange} />,
    );

    await userEvent.press(
      screen.getByRole('switch', {name: 'Daily cap', checked: true}),
    );

    expect(onValueChange).toHaveBeenCalledWith(false);
  });
});

describe('DurationPicker', () => {
  it('marks only the selected option as checked', () => {
    const options = [
      {value: 15, title: '15 min', caption: 'until 14:15'},
      {value: 30, title: '30 min', caption: 'until 14:30'},
    ];
    renderWithUi(
      <DurationPicker
        label="Duration"
        options={options}
        value={30}
        onChange={jest.fn()}
      />,
    );

    expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
      /30 min/,
    );
  });
});

describe('FilterChip', () => {
  it('exposes its selected state', () => {
    renderWithUi(<FilterChip label="Clips" isSelected onPress={jest.fn()} />);

    expect(screen.getByRole('button', {name: 'Clips'})).toBeSelected();
  });
});

describe('FixedWidthDigits', () => {
  it('is one timer for screen readers', () => {
    renderWithUi(<FixedWidthDigits text="24:42" />);

    expect(screen.getByRole('timer', {name: '24:42'})).toBeOnTheScreen();
  });
});

describe('TextField', () => {
  it('lets its label wrap at 200% text', () => {
    renderWithUi(
      <DisplayContext value={{colorScheme: 'light', fontScale: 2}}>
        <TextField label="Answer" value="" onChangeText={jest.fn()} />
      </DisplayContext>,
    );

    expect(screen.getByText('Answer', INCLUDE_HIDDEN)).not.toHaveProp(
      'numberOfLines',
    );
  });

  it('keeps its value when the owner rejects the typed text', () => {
    renderWithUi(
      <TextField label="Answer" value="wax" onChangeText={jest.fn()} />,
    );

    fireEvent.changeText(screen.getByLabelText('Answer'), 'waxy');

    expect(screen.getByLabelText('Answer')).toHaveDisplayValue('wax');
  });
});
