import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {VIDEO} from '../support/constants';
import {renderQuest, tapMemoryCell} from '../support/overlayActions';
import {pressButton} from '../support/pressButton';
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
/** Covers a wrong answer's 900 ms and the longest sequence. */
const PLAYBACK_MS = 6500;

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
  const {phone, wrongCellIndex} = await renderMemoryQuest();
  await tapAfterPlayback(phone, [wrongCellIndex]);

  await phone.advanceTime(2500);

  expect(screen.getByText('Not quite. Watch it again.')).toBeOnTheScreen();
  expect(screen.getByText(/^2 of [56]$/)).toBeOnTheScreen();
});

it('replays the sequence after leaving and coming back', async () => {
  const {phone, firstCellIndex} = await renderMemoryQuest();
  await tapAfterPlayback(phone, [firstCellIndex]);

  await phone.navigateHome();
  await phone.spendTimeInApp(VIDEO, 1000);

  expect(
    screen.getByText('Watch the order, then tap it back.'),
  ).toBeOnTheScreen();
});

it('offers no replay without a screen reader', async () => {
  await renderMemoryQuest();

  expect(screen.queryByRole('button', {name: 'Hear it again'})).toBeNull();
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
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  beforeEach(() => {
    isScreenReaderEnabled.mockResolvedValue(true);
    announce.mockClear();
  });
  afterEach(() => isScreenReaderEnabled.mockResolvedValue(false));

  function getAnnouncements() {
    return announce.mock.calls.flat();
  }

  /** `advanceTime` runs at most 10 s of timers in one call. */
  async function waitForSpokenPlayback(phone: TestPhone) {
    await phone.advanceTime(7500);
    await phone.advanceTime(7500);
  }

  function activateCell(phone: TestPhone, name: string) {
    return phone.runAction(() =>
      fireEvent(screen.getByRole('button', {name}), 'accessibilityAction', {
        nativeEvent: {actionName: 'activate'},
      }),
    );
  }

  async function renderAfterSpokenPlayback() {
    const quest = await renderMemoryQuest();
    await waitForSpokenPlayback(quest.phone);
    announce.mockClear();
    return quest;
  }

  it('speaks the instruction, each symbol, and then the call to answer', async () => {
    const {phone, names} = await renderMemoryQuest();

    await waitForSpokenPlayback(phone);

    expect(getAnnouncements()).toEqual([
      'Listen to the order of the symbols.',
      ...names,
      'Your turn. Choose them in order.',
    ]);
  });

  it('speaks one symbol every 1.6 s', async () => {
    const {phone, names} = await renderMemoryQuest();
    await phone.advanceTime(4000);
    announce.mockClear();

    await phone.advanceTime(3200);

    expect(getAnnouncements()).toEqual([names[1], names[2]]);
  });

  it('speaks the progress after a correct cell', async () => {
    const {phone, names} = await renderAfterSpokenPlayback();

    await activateCell(phone, names[0]!);

    expect(getAnnouncements()).toEqual([expect.stringMatching(/^1 of [56]$/)]);
  });

  it('speaks the mistake and the sequence after a wrong cell', async () => {
    const {phone, names, wrongCellIndex} = await renderAfterSpokenPlayback();

    await activateCell(phone, SYMBOL_NAMES[wrongCellIndex]!);
    await waitForSpokenPlayback(phone);

    expect(getAnnouncements()).toEqual([
      'Not quite. Listen again.',
      ...names,
      'Your turn. Choose them in order.',
    ]);
  });

  it('has the attempts left in an Android live region', async () => {
    await renderMemoryQuest();

    expect(screen.getByText('3 attempts left')).toHaveProp(
      'accessibilityLiveRegion',
      'polite',
    );
  });

  it('speaks the sequence again on "Hear it again"', async () => {
    const {phone, names} = await renderAfterSpokenPlayback();

    await pressButton(phone, 'Hear it again');
    await waitForSpokenPlayback(phone);

    expect(getAnnouncements().slice(1, -1)).toEqual(names);
  });

  it('starts the same attempt over on "Hear it again"', async () => {
    const {phone, names} = await renderAfterSpokenPlayback();
    await activateCell(phone, names[0]!);

    await pressButton(phone, 'Hear it again');
    await waitForSpokenPlayback(phone);

    expect(screen.getByText(/^0 of [56]$/)).toBeOnTheScreen();
    expect(screen.getByText('3 attempts left')).toBeOnTheScreen();
  });

  it('is solved by activating the named cells', async () => {
    const {phone, names} = await renderAfterSpokenPlayback();

    for (const name of names) {
      await activateCell(phone, name);
    }

    expect(screen.getByText('Well solved.')).toBeOnTheScreen();
  });
});
