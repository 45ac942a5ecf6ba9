import type {QuestType} from '../../../src/entities/Quest';
import type {RuleEdit} from '../../../src/entities/Rule';
import type {PreviewDriver} from '../../driver/PreviewDriver';
import type {PreviewSetup} from '../../preview/currentPhone';
import type {ScreenState} from '../screenState';

const CLIPS = 'com.example.clips';
const LONG_LABEL_APP = {
  packageName: 'com.example.long',
  label: 'Видеоролики и прямые трансляции для всей семьи',
};
const LIMIT_MS = 15 * 60_000;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const NIGHT_CURFEW = {
  curfews: [{start: '22:00', end: '06:00', days: EVERY_DAY}],
};

function createSetup(
  rule: RuleEdit,
  startTime = '2027-01-12T13:45:00',
): PreviewSetup {
  return {startTime, watchedApps: {[CLIPS]: rule}};
}

function createQuestSetup(type: QuestType): PreviewSetup {
  return createSetup({sittingLimitMin: 15, questTypes: [type]});
}

function pressButton(preview: PreviewDriver, name: string): Promise<void> {
  return preview.overlay.getByRole('button', {name}).click();
}

async function reachBlock(
  preview: PreviewDriver,
  packageName = CLIPS,
): Promise<void> {
  await preview.spendTimeInApp(packageName, LIMIT_MS + 2000);
  await preview.overlay.getByRole('button', {name: 'Refuse'}).waitFor();
}

async function reachCurfew(
  preview: PreviewDriver,
  packageName = CLIPS,
): Promise<void> {
  await preview.spendTimeInApp(packageName, 2000);
  await preview.overlay.getByText('The gate is shut.').waitFor();
}

async function startQuest(preview: PreviewDriver): Promise<void> {
  await reachBlock(preview);
  await pressButton(preview, 'Accept the quest');
  await preview.overlay.getByText('3 attempts left').waitFor();
}

async function selectDuration(preview: PreviewDriver): Promise<void> {
  await preview.runInPage(async ({harness, thunks}) => {
    await harness.dispatch(thunks.acceptQuest());
    await harness.dispatch(thunks.answerQuest(harness.getQuestSolution()));
  });
  // A real click is retried during the tap guard, and each retry scrolls the sheet out of position.
  await preview.overlay
    .getByRole('radio', {name: '30 min'})
    .dispatchEvent('click');
}

async function failQuest(preview: PreviewDriver): Promise<void> {
  await startQuest(preview);
  await preview.runInPage(async ({harness, thunks}) => {
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      await harness.dispatch(thunks.answerQuest('1'));
    }
  });
  await preview.overlay.getByText('A fair attempt.').waitFor();
}

async function waitForCountdown(preview: PreviewDriver): Promise<void> {
  await preview.overlay.getByRole('timer').waitFor();
  await preview.advanceTime(318_000);
}

export const states: ScreenState[] = [
  {
    name: 'sitting-limit',
    isMain: true,
    setup: createSetup({sittingLimitMin: 15}),
    arrange: reachBlock,
  },
  {
    name: 'daily-cap',
    isMain: true,
    setup: createSetup({dailyCapMin: 15}),
    arrange: reachBlock,
  },
  {
    name: 'curfew',
    setup: createSetup(NIGHT_CURFEW, '2027-01-12T23:00:00'),
    arrange: reachCurfew,
  },
  {
    name: 'curfew-long-label',
    isMain: true,
    setup: {
      startTime: '2027-01-12T23:00:00',
      is24HourFormat: false,
      extraApps: [LONG_LABEL_APP],
      watchedApps: {[LONG_LABEL_APP.packageName]: NIGHT_CURFEW},
    },
    arrange: preview => reachCurfew(preview, LONG_LABEL_APP.packageName),
  },
  {
    name: 'extension-over',
    setup: createSetup({sittingLimitMin: 15}),
    async arrange(preview) {
      await reachBlock(preview);
      await pressButton(preview, 'Five more minutes');
      await preview.advanceTime(305_000);
      await preview.overlay.getByText('Time is up, friend.').waitFor();
    },
  },
  {
    name: 'riddle',
    isMain: true,
    setup: createQuestSetup('riddle'),
    arrange: startQuest,
  },
  {
    name: 'riddle-wrong',
    isTransient: true,
    setup: createQuestSetup('riddle'),
    async arrange(preview) {
      await startQuest(preview);
      await preview.overlay.getByLabel('Your answer').fill('teapot');
      await pressButton(preview, 'Answer');
      await preview.overlay.getByText('2 attempts left').waitFor();
    },
  },
  {
    name: 'arithmetic',
    isMain: true,
    setup: createQuestSetup('arithmetic'),
    async arrange(preview) {
      await startQuest(preview);
      await pressButton(preview, '8');
      await pressButton(preview, '2');
    },
  },
  {
    name: 'arithmetic-wrong',
    isTransient: true,
    setup: createQuestSetup('arithmetic'),
    async arrange(preview) {
      await startQuest(preview);
      await pressButton(preview, '6');
      await pressButton(preview, 'Answer');
      await preview.overlay.getByText('2 attempts left').waitFor();
    },
  },
  {
    name: 'memory-playing',
    isTransient: true,
    setup: createQuestSetup('memory'),
    async arrange(preview) {
      await startQuest(preview);
      await preview.overlay.getByText(/^1 of/).waitFor();
    },
  },
  {
    name: 'memory-input',
    isMain: true,
    setup: createQuestSetup('memory'),
    async arrange(preview) {
      await startQuest(preview);
      await preview.overlay.getByText('Your turn.').waitFor();
      const cellIndex = await preview.runInPage(({harness}) =>
        Number(harness.getQuestSolution()[0]),
      );
      // The first button is "Refuse".
      await preview.overlay
        .getByRole('button')
        .nth(cellIndex + 1)
        .click();
      await preview.overlay.getByText(/^1 of/).waitFor();
    },
  },
  {
    name: 'memory-screen-reader',
    isMain: true,
    isTransient: true,
    setup: createQuestSetup('memory'),
    async arrange(preview) {
      await preview.runInPage(({setDisplay}) =>
        setDisplay({isScreenReaderEnabled: true}),
      );
      await startQuest(preview);
      await preview.overlay
        .getByRole('button', {name: 'Hear it again'})
        .waitFor();
    },
  },
  {name: 'failed', setup: createQuestSetup('arithmetic'), arrange: failQuest},
  {
    name: 'failed-memory',
    isMain: true,
    setup: createQuestSetup('memory'),
    arrange: failQuest,
  },
  {
    name: 'duration',
    isTransient: true,
    isMain: true,
    setup: createSetup({sittingLimitMin: 15}),
    async arrange(preview) {
      await reachBlock(preview);
      await selectDuration(preview);
    },
  },
  {
    name: 'duration-outlasted',
    isTransient: true,
    isMain: true,
    setup: {
      ...createSetup(NIGHT_CURFEW, '2027-01-12T23:00:00'),
      is24HourFormat: false,
    },
    async arrange(preview) {
      await reachCurfew(preview);
      await selectDuration(preview);
    },
  },
  {
    name: 'locked-by-user',
    isMain: true,
    setup: createSetup({sittingLimitMin: 15}),
    async arrange(preview) {
      await reachBlock(preview);
      await selectDuration(preview);
      await pressButton(preview, 'Lock until');
      await waitForCountdown(preview);
    },
  },
  {
    name: 'locked-by-knight',
    setup: createSetup({sittingLimitMin: 15}),
    async arrange(preview) {
      await reachBlock(preview);
      await pressButton(preview, 'Refuse');
      await waitForCountdown(preview);
    },
  },
  {
    name: 'locked-outlasted',
    isMain: true,
    setup: createSetup({dailyCapMin: 15}),
    async arrange(preview) {
      await reachBlock(preview);
      await pressButton(preview, 'Refuse');
      await waitForCountdown(preview);
    },
  },
  {
    name: 'locked-outlasted-by-curfew',
    setup: {
      ...createSetup(NIGHT_CURFEW, '2027-01-12T23:00:00'),
      is24HourFormat: false,
    },
    async arrange(preview) {
      await reachCurfew(preview);
      await pressButton(preview, 'Refuse');
      await waitForCountdown(preview);
    },
  },
];
