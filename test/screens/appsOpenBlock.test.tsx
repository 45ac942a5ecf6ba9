import {screen} from '@testing-library/react-native';
import {EVERY_DAY} from '../support/constants';
import {renderBlock} from '../support/overlayActions';
import {pressButton} from '../support/pressButton';

const PROMPT = 'The knight awaits your answer';

describe('after a curfew block is left, the card', () => {
  it('asks for no answer where no lock follows', async () => {
    const phone = await renderBlock({
      curfews: [{start: '08:00', end: '10:00', days: EVERY_DAY}],
    });

    await phone.openMainActivity();

    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  it('asks for an answer where the extension was used', async () => {
    const phone = await renderBlock({
      sittingLimitMin: 1,
      curfews: [{start: '09:03', end: '10:00', days: EVERY_DAY}],
    });
    await pressButton(phone, 'Five more minutes');
    await phone.advanceTime(180_000);

    await phone.openMainActivity();

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });
});
