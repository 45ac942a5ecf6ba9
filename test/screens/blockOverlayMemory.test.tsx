import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {renderQuest, tapMemoryCell, VIDEO} from '../support/overlayActions';
import type {TestPhone} from '../support/renderApp';

const SYMBOL_NAMES = [
  'Crown',
  'Sword',
  'Moon',
  'Key',
  'Flame',
  'Bell',
  'Feather',
  'Tower',
  'Leaf',
];
const INPUT_PROMPT = 'Your turn. Tap them in order.';
/** Covers a wrong answer's 900 ms and the longest sequence. */
const PLAYBACK_MS = 6500;

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

async function renderMemoryQuest() {
  const phone = await renderQuest('memory');
  const sequence = phone.harness.getQuestSolution() as number[];
  const firstCellIndex = sequence[0]!;
  return {
    phone,
    sequence,
    firstCellIndex,
    wrongCellIndex: (firstCellIndex + 1) % 9,
    names: sequence.map(cellIndex => SYMBOL_NAMES[cellIndex]!),
  };
}

async function tapAfterPlayback(phone: TestPhone, cellIndexes: number[]) {
  await phone.advanceTime(PLAYBACK_MS);
  for (const cellIndex of cellIndexes) {
    await tapMemoryCell(phone, cellIndex);
  }
}

it('is solved by tapping the sequence back', async () => {
  const {phone, sequence} = await renderMemoryQuest();

  await tapAfterPlayback(phone, sequence);
  await phone.finishAnimations();

  expect(screen.getByText('Well solved.')).toBeOnTheScreen();
});

it('ignores taps while the sequence plays', async () => {
  const {phone, wrongCellIndex} = await renderMemoryQuest();

  await tapMemoryCell(phone, wrongCellIndex);

  expect(screen.getByText('3 attempts left')).toBeOnTheScreen();
});

it('uses an attempt on the first wrong tap', async () => {
  const {phone, wrongCellIndex} = await renderMemoryQuest();

  await tapAfterPlayback(phone, [wrongCellIndex]);

  expect(screen.getByText('2 attempts left')).toBeOnTheScreen();
});

it('uses one attempt on a double tap on a wrong cell', async () => {
  const {phone, wrongCellIndex} = await renderMemoryQuest();

  await tapAfterPlayback(phone, [wrongCellIndex, wrongCellIndex]);

  expect(screen.getByText('2 attempts left')).toBeOnTheScreen();
});

it('counts a double tap on the right cell once', async () => {
  const {phone, firstCellIndex} = await renderMemoryQuest();

  await tapAfterPlayback(phone, [firstCellIndex, firstCellIndex]);

  expect(screen.getByText(/^1 of [56]$/)).toBeOnTheScreen();
  expect(screen.getByText('3 attempts left')).toBeOnTheScreen();
});

it('replays the sequence before the next try', async () => {
  const {phone, names, wrongCellIndex} = await renderMemoryQuest();

  await tapAfterPlayback(phone, [wrongCellIndex]);
  expect(screen.getByText('Not quite. Watch it again.')).toBeOnTheScreen();
  await phone.advanceTime(PLAYBACK_MS);

  expect(announce.mock.calls.flat()).toEqual([...names, ...names]);
});

it('replays the sequence after leaving and coming back', async () => {
  const {phone, names, firstCellIndex} = await renderMemoryQuest();
  await tapAfterPlayback(phone, [firstCellIndex]);

  await phone.navigateHome();
  await phone.spendTimeInApp(VIDEO, PLAYBACK_MS);

  expect(announce.mock.calls.flat()).toEqual([...names, ...names]);
  expect(screen.getByText(/^0 of [56]$/)).toBeOnTheScreen();
});

it('shows the symbols in order after three wrong tries', async () => {
  const {phone, names, wrongCellIndex} = await renderMemoryQuest();

  await tapAfterPlayback(phone, [wrongCellIndex]);
  await tapAfterPlayback(phone, [wrongCellIndex]);
  await tapAfterPlayback(phone, [wrongCellIndex]);

  expect(screen.getByRole('img', {name: names.join(', ')})).toBeOnTheScreen();
});

describe('with a screen reader', () => {
  const isScreenReaderEnabled = jest.mocked(
    AccessibilityInfo.isScreenReaderEnabled,
  );
  beforeEach(() => isScreenReaderEnabled.mockResolvedValue(true));
  afterEach(() => isScreenReaderEnabled.mockResolvedValue(false));

  it('announces one symbol every 1.6 s', async () => {
    const {phone} = await renderMemoryQuest();

    await phone.advanceTime(4000);
    expect(announce).toHaveBeenCalledTimes(1);
    await phone.advanceTime(3200);

    expect(announce).toHaveBeenCalledTimes(3);
  });

  it('is solved by activating the named cells', async () => {
    const {phone, names} = await renderMemoryQuest();
    await phone.advanceTime(6000);
    await phone.advanceTime(7000);
    expect(screen.getByText(INPUT_PROMPT)).toBeOnTheScreen();

    for (const name of names) {
      fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {
        nativeEvent: {actionName: 'activate'},
      });
    }
    await phone.finishAnimations();

    expect(screen.getByText('Well solved.')).toBeOnTheScreen();
  });
});
