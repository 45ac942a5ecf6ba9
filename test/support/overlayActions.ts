import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import type {PhoneSetup} from '../../dev/harness';
import type {QuestType} from '../../src/entities/Quest';
import type {RuleEdit} from '../../src/entities/Rule';
import {VIDEO} from './constants';
import {pressButton} from './pressButton';
import {renderApp, type TestPhone} from './renderApp';

/** Uses Video for 65 s, which passes a limit of 1 minute or meets a curfew. */
export async function renderBlock(rule: RuleEdit, setup: PhoneSetup = {}) {
  const phone = await renderApp({watchedApps: {[VIDEO]: rule}, ...setup});
  await phone.spendTimeInApp(VIDEO, 65_000);
  return phone;
}

export async function renderQuest(
  type: QuestType,
  rule: RuleEdit = {sittingLimitMin: 1},
  setup: PhoneSetup = {},
) {
  const phone = await renderBlock({...rule, questTypes: [type]}, setup);
  await pressButton(phone, 'Accept the quest');
  await phone.finishAnimations();
  return phone;
}

export async function enterDigits(phone: TestPhone, digits: string) {
  for (const digit of digits) {
    await pressButton(phone, digit);
  }
}

/** Works out the expression on the screen, and leaves the duration sheet open. */
export async function solveArithmetic(phone: TestPhone) {
  const expression: string = screen.getByText(/^\d+ [+×] \d+ \+ \d+$/).props
    .children;
  const [first, second, third] = expression.split(/ [+×] /).map(Number) as [
    number,
    number,
    number,
  ];
  const result =
    (expression.includes('×') ? first * second : first + second) + third;
  await enterDigits(phone, String(result));
  await pressButton(phone, 'Answer');
  await phone.finishAnimations();
}

export async function tapMemoryCell(phone: TestPhone, cellIndex: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`memory-cell-${cellIndex}`), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {state: State.END},
    ]);
    await phone.device.waitUntilIdle();
  });
}
