import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

describe('buying in the Keep', () => {
  it('check 10: buying an item of 40 gold with 50 leaves 10, and the item is owned', async () => {
    const phone = await renderApp({gold: 50});
    await phone.press(screen.getByRole('tab', {name: 'Keep'}));

    await phone.press(
      screen.getByRole('button', {name: 'Buy Oak shield for 40 gold'}),
    );
    await phone.finishAnimations();
    await phone.press(screen.getByRole('button', {name: 'Done'}));

    expect(screen.getByLabelText('Balance: 10 gold')).toHaveTextContent('10');
    expect(screen.getByText('Owned')).toBeOnTheScreen();
    expect(phone.getState().inventory.ownedItemIds).toEqual(['oak-shield']);
  });

  it('check 11: the button of an item of 40 gold is disabled with 10', async () => {
    const phone = await renderApp({gold: 10});

    await phone.press(screen.getByRole('tab', {name: 'Keep'}));

    const button = screen.getByRole('button', {name: /Oak shield/});
    expect(button).toBeDisabled();
    expect(button).toHaveTextContent('Need 30 more');
  });
});
