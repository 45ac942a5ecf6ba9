import {fireEvent, screen} from '@testing-library/react-native';
import {VIDEO} from '../support/constants';
import {enterDigits, renderQuest} from '../support/overlayActions';
import {pressButton} from '../support/pressButton';
import type {TestPhone} from '../support/renderApp';

async function answerRiddle(phone: TestPhone, text: string) {
  await phone.typeText(screen.getByLabelText('Your answer'), text);
  await pressButton(phone, 'Answer');
}

describe('a riddle', () => {
  it('accepts the answer in capitals, with an article and stray spaces', async () => {
    const phone = await renderQuest('riddle');

    await answerRiddle(
      phone,
      `  The ${String(phone.harness.getQuestSolution()).toUpperCase()} `,
    );

    expect(screen.getByText('Well solved.')).toBeOnTheScreen();
  });

  it("is submitted by the keyboard's key", async () => {
    const phone = await renderQuest('riddle');
    await phone.typeText(screen.getByLabelText('Your answer'), 'xyz');

    await phone.runAction(() =>
      fireEvent(screen.getByLabelText('Your answer'), 'submitEditing'),
    );

    expect(screen.getByText('2 attempts left')).toBeOnTheScreen();
  });

  it('uses no attempt on an empty answer', async () => {
    const phone = await renderQuest('riddle');

    await answerRiddle(phone, '  ');

    expect(screen.getByText('Enter an answer first.')).toBeOnTheScreen();
    expect(screen.getByText('3 attempts left')).toBeOnTheScreen();
  });

  it('clears a wrong answer after 900 ms', async () => {
    const phone = await renderQuest('riddle');

    await answerRiddle(phone, 'xyz');
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('xyz');
    await phone.advanceTime(400);

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  it('keeps the message after a wrong answer has cleared', async () => {
    const phone = await renderQuest('riddle');
    await answerRiddle(phone, 'xyz');

    await phone.advanceTime(1000);

    expect(screen.getByText('Not quite. Try again.')).toBeOnTheScreen();
  });

  it('keeps text that is typed straight after a wrong answer', async () => {
    const phone = await renderQuest('riddle');
    await answerRiddle(phone, 'xyz');

    fireEvent.changeText(screen.getByLabelText('Your answer'), 'xy');
    await phone.advanceTime(1000);

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('xy');
  });

  it('shows the answer after three wrong attempts', async () => {
    const phone = await renderQuest('riddle');
    const solution = phone.harness.getQuestSolution();

    await answerRiddle(phone, 'xyz');
    await answerRiddle(phone, 'xyz');
    await answerRiddle(phone, 'xyz');

    expect(screen.getByText(`The answer was ${solution}.`)).toBeOnTheScreen();
    expect(screen.getByText('The knight chose')).toBeOnTheScreen();
  });

  it('can be refused', async () => {
    const phone = await renderQuest('riddle');

    await pressButton(phone, 'Refuse');

    expect(
      screen.getByText(/^No quest this time, so I chose/),
    ).toBeOnTheScreen();
  });

  it('keeps its attempts after leaving and coming back', async () => {
    const phone = await renderQuest('riddle');
    await answerRiddle(phone, 'xyz');

    await phone.navigateHome();
    await phone.spendTimeInApp(VIDEO, 1000);

    expect(screen.getByText('2 attempts left')).toBeOnTheScreen();
  });
});

describe('an arithmetic quest', () => {
  it('deletes the last digit', async () => {
    const phone = await renderQuest('arithmetic');

    await enterDigits(phone, '407');
    await pressButton(phone, 'Delete');

    expect(screen.getByLabelText('Your answer: 40')).toBeOnTheScreen();
  });

  it('takes at most four digits', async () => {
    const phone = await renderQuest('arithmetic');

    await enterDigits(phone, '12345');

    expect(screen.getByLabelText('Your answer: 1234')).toBeOnTheScreen();
  });

  it('uses one attempt on a double tap', async () => {
    const phone = await renderQuest('arithmetic');
    await enterDigits(phone, '1');

    await pressButton(phone, 'Answer');
    await pressButton(phone, 'Answer');

    expect(screen.getByText('2 attempts left')).toBeOnTheScreen();
  });

  it('replaces a wrong answer with the next digit', async () => {
    const phone = await renderQuest('arithmetic');
    await enterDigits(phone, '1');
    await pressButton(phone, 'Answer');

    await enterDigits(phone, '7');

    expect(screen.getByLabelText('Your answer: 7')).toBeOnTheScreen();
  });

  it('gives error feedback for a wrong answer', async () => {
    const phone = await renderQuest('arithmetic');
    await enterDigits(phone, '1');

    await pressButton(phone, 'Answer');

    expect(phone.device.measurements.haptics.at(-1)).toBe('error');
  });
});
