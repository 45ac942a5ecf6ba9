import type {PreviewDriver} from '../../driver/PreviewDriver';
import type {ScreenState} from '../screenState';

const WATCHED_APPS = {'com.example.clips': {}};
const ARM_IDS = [
  'oak-shield',
  'iron-sword',
  'war-hammer',
  'kite-shield',
  'halberd',
  'lion-shield',
  'runeblade',
  'sun-shield',
];

function listStageIds(stageCount: number): string[] {
  return Array.from({length: stageCount}, (_, index) => `hall-${index + 1}`);
}

interface KeepArrangement {
  ownedItemIds?: string[];
  gold: number;
  section?: 'Forge' | 'Menagerie' | 'Great Hall';
}

/** Opens the Keep after a morning that has earned 35 gold. */
async function openKeep(
  preview: PreviewDriver,
  {ownedItemIds = [], gold, section = 'Forge'}: KeepArrangement,
): Promise<void> {
  await preview.runInPage(
    async ({device, harness, thunks}, arrangement) => {
      await device.killProcess();
      await device.advanceTime(350 * 60_000);
      await device.openMainActivity();
      await harness.grantGold(10_000);
      for (const itemId of arrangement.ownedItemIds) {
        await harness.dispatch(thunks.buyItem(itemId));
      }
      const balance = harness.app.store.getState().wallet.gold;
      await harness.grantGold(arrangement.gold - balance);
    },
    {ownedItemIds, gold},
  );
  await preview.app.getByRole('tab', {name: 'Keep'}).click();
  await preview.app.getByRole('radio', {name: section}).click();
  await preview.app
    .getByRole('radio', {name: section, checked: true})
    .waitFor();
}

function createKeepState(
  name: string,
  arrangement: KeepArrangement,
): ScreenState {
  return {
    name,
    setup: {watchedApps: WATCHED_APPS, startTime: '2027-01-12T08:15:00'},
    arrange: preview => openKeep(preview, arrangement),
  };
}

function createCelebrationState(
  name: string,
  itemName: string,
  arrangement: KeepArrangement,
): ScreenState {
  return {
    ...createKeepState(name, arrangement),
    async arrange(preview) {
      await openKeep(preview, arrangement);
      await preview.app.getByRole('button', {name: `Buy ${itemName}`}).click();
      await preview.app.getByRole('dialog', {name: itemName}).waitFor();
    },
  };
}

/** Shows the list where a small window or large text pushes it off the screen. */
function createScrolledState(section: 'Forge' | 'Great Hall'): ScreenState {
  const arrangement = {
    ownedItemIds: [...listStageIds(4), 'oak-shield', 'kite-shield'],
    gold: 70,
    section,
  };
  const name = section === 'Forge' ? 'scrolled-forge' : 'scrolled-hall';
  return {
    ...createKeepState(name, arrangement),
    isMain: true,
    isTransient: true,
    async arrange(preview) {
      await openKeep(preview, arrangement);
      await preview.app
        .getByRole('radio', {name: section})
        .evaluate(element => element.scrollIntoView());
    },
  };
}

const MAIN_STATES = [
  createKeepState('forge', {ownedItemIds: ['hall-1', 'oak-shield'], gold: 70}),
  createKeepState('menagerie', {
    ownedItemIds: [...listStageIds(10), 'runeblade', 'lion-shield', 'hound'],
    gold: 860,
    section: 'Menagerie',
  }),
  createKeepState('hall', {
    ownedItemIds: [...listStageIds(4), 'oak-shield', 'iron-sword'],
    gold: 245,
    section: 'Great Hall',
  }),
  createCelebrationState('celebration-arm', 'Lion shield', {gold: 305}),
  createCelebrationState('celebration-stage', 'Rebuild the west tower', {
    ownedItemIds: listStageIds(4),
    gold: 245,
    section: 'Great Hall',
  }),
];

export const states: ScreenState[] = [
  ...MAIN_STATES.map(state => ({...state, isMain: true})),
  ...(['Forge', 'Great Hall'] as const).map(createScrolledState),
  createCelebrationState('celebration-pet', 'Dragon', {
    gold: 1230,
    section: 'Menagerie',
  }),
  createKeepState('both-pets', {
    ownedItemIds: [...listStageIds(10), 'hound', 'dragon'],
    gold: 12,
    section: 'Menagerie',
  }),
  // Each of the 11 hall pictures. In stages 1 to 8 the knight takes up each arm in turn.
  ...Array.from({length: 11}, (_, stageCount) =>
    createKeepState(`stage-${String(stageCount).padStart(2, '0')}`, {
      ownedItemIds: [
        ...listStageIds(stageCount),
        ...ARM_IDS.slice(0, stageCount),
      ],
      gold: 200,
      section: 'Great Hall',
    }),
  ),
  {
    name: 'nothing-watched',
    isMain: true,
    setup: {is24HourFormat: false},
    async arrange({app}) {
      await app.getByRole('tab', {name: 'Keep'}).click();
      await app.getByText('No gold to earn yet').waitFor();
    },
  },
  {
    name: 'usage-access-missing',
    setup: {watchedApps: WATCHED_APPS, gold: 70, permissions: {usage: false}},
    async arrange({app}) {
      await app.getByRole('tab', {name: 'Keep'}).click();
      await app.getByText('Counting resumes').waitFor();
    },
  },
  {
    name: 'could-not-save',
    isTransient: true,
    setup: {
      watchedApps: WATCHED_APPS,
      gold: 70,
      faults: {failingWriteCount: Infinity},
    },
    async arrange({app}) {
      await app.getByRole('tab', {name: 'Keep'}).click();
      await app.getByRole('button', {name: 'Buy Oak shield'}).click();
      await app.getByText('Could not save').waitFor();
    },
  },
];
