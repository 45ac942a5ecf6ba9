import {act, screen, userEvent} from '@testing-library/react-native';
import {countDrawings, listStageIds, renderKeep} from '../support/keep';
import type {TestPhone} from '../support/renderApp';

function getBuyButton(itemName: string) {
  return screen.getByRole('button', {name: new RegExp(`^Buy ${itemName}`)});
}

function getDoneButton() {
  return screen.getByRole('button', {name: 'Done'});
}

/** Ends with the celebration's animations finished. */
async function purchaseItem(phone: TestPhone, itemName: string) {
  await phone.press(getBuyButton(itemName));
  await phone.advanceTime(2000);
}

/** Ends as the celebration appears, with no animation time elapsed. */
async function startCelebration(phone: TestPhone, itemName: string) {
  await userEvent.press(getBuyButton(itemName));
  await act(() => phone.device.waitUntilIdle());
}

describe('the celebration', () => {
  it.each([
    ['Lion shield', 'Yours for 260 gold, earned by more than 43 hours away.'],
    ['Iron sword', 'Yours for 60 gold, earned by 10 hours away.'],
  ])('names the time away that earned %s', async (itemName, expectedText) => {
    const phone = await renderKeep({gold: 305});

    await purchaseItem(phone, itemName);

    expect(screen.getByRole('heading', {name: itemName})).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('starts its count at the balance before the purchase', async () => {
    const phone = await renderKeep({gold: 305});

    await startCelebration(phone, 'Lion shield');

    expect(screen.getByLabelText('Balance: 45 gold')).toHaveTextContent('305');
  });

  it('ends its count at the new balance', async () => {
    const phone = await renderKeep({gold: 305});

    await purchaseItem(phone, 'Lion shield');

    expect(screen.getByLabelText('Balance: 45 gold')).toHaveTextContent('45');
  });

  it('triggers one success haptic', async () => {
    const phone = await renderKeep({gold: 40});

    await purchaseItem(phone, 'Oak shield');

    expect(phone.device.measurements.haptics).toEqual(['success']);
  });

  it('closes on Back, with the item equipped', async () => {
    const phone = await renderKeep({gold: 300, section: 'Menagerie'});
    await purchaseItem(phone, 'Hound');

    await phone.pressBack();

    expect(screen.getByLabelText('Equipped: Hound')).toBeOnTheScreen();
  });

  it('announces the complete hall at the tenth stage', async () => {
    const phone = await renderKeep({
      gold: 2680,
      boughtItemIds: listStageIds(9),
      section: 'Great Hall',
    });

    await purchaseItem(phone, 'Fly the banners');

    expect(screen.getByText('The Great Hall is complete')).toBeOnTheScreen();
  });
});

describe('a new hall stage', () => {
  it('is not drawn as the celebration opens', async () => {
    const phone = await renderKeep({gold: 40, section: 'Great Hall'});

    await startCelebration(phone, 'Clear the courtyard');

    expect(countDrawings('hall-stage-01')).toBe(0);
  });

  it('appears in the celebration, and not yet in the covered scene', async () => {
    const phone = await renderKeep({gold: 40, section: 'Great Hall'});

    await purchaseItem(phone, 'Clear the courtyard');

    expect(countDrawings('hall-stage-01')).toBe(1);
  });

  it('appears in the scene when the celebration closes', async () => {
    const phone = await renderKeep({gold: 40, section: 'Great Hall'});
    await purchaseItem(phone, 'Clear the courtyard');

    await phone.press(getDoneButton());

    expect(countDrawings('hall-stage-01')).toBe(1);
  });
});

describe('a double tap', () => {
  it('buys one hall stage, even when the write is slow', async () => {
    const phone = await renderKeep({gold: 500, section: 'Great Hall'});
    await phone.runAction(({device}) => device.setFaults({writeDelayMs: 1000}));

    await userEvent.press(getBuyButton('Clear the courtyard'));
    await userEvent.press(getBuyButton('Clear the courtyard'));
    await phone.advanceTime(5000);

    expect(phone.getState().inventory.ownedItemIds).toEqual(['hall-1']);
    expect(screen.getByText('Stage 1 of 10 restored')).toBeOnTheScreen();
  });

  it('does not close the celebration that opens under the finger', async () => {
    const phone = await renderKeep({gold: 40});
    await startCelebration(phone, 'Oak shield');

    await phone.press(getDoneButton());

    expect(screen.getByText('Fresh from the Forge')).toBeOnTheScreen();
  });

  it('on "Done" does not buy the next stage', async () => {
    const phone = await renderKeep({gold: 500, section: 'Great Hall'});
    await purchaseItem(phone, 'Clear the courtyard');

    await userEvent.press(getDoneButton());
    await phone.press(getBuyButton('Mend the walls'));

    expect(phone.getState().inventory.ownedItemIds).toEqual(['hall-1']);
  });

  it('is no longer assumed half a second after "Done"', async () => {
    const phone = await renderKeep({gold: 500, section: 'Great Hall'});
    await purchaseItem(phone, 'Clear the courtyard');
    await phone.press(getDoneButton());

    await purchaseItem(phone, 'Mend the walls');

    expect(screen.getByText('Stage 2 of 10 restored')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function renderFailedPurchase() {
    const phone = await renderKeep({
      gold: 50,
      faults: {failingWriteCount: Infinity},
    });
    await phone.press(getBuyButton('Oak shield'));
    return phone;
  }

  it('shows "Could not save" and no celebration', async () => {
    await renderFailedPurchase();

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.queryByText('Fresh from the Forge')).toBeNull();
  });

  it('leaves the gold and the item as before', async () => {
    await renderFailedPurchase();

    expect(screen.getByLabelText('Balance: 50 gold')).toBeOnTheScreen();
    expect(getBuyButton('Oak shield')).toBeEnabled();
  });

  it('can be retried', async () => {
    const phone = await renderFailedPurchase();
    await phone.runAction(({device}) =>
      device.setFaults({failingWriteCount: 0}),
    );

    await purchaseItem(phone, 'Oak shield');

    expect(screen.getByText('Fresh from the Forge')).toBeOnTheScreen();
  });
});
