import {screen} from '@testing-library/react-native';
import type {PhoneSetup} from '../../dev/harness';
import {buyItem} from '../../src/features/Rewards/model';
import {VIDEO} from './constants';
import {renderApp, type TestPhone} from './renderApp';

interface KeepSetup extends PhoneSetup {
  /** Bought with `gold` before the tab opens. */
  boughtItemIds?: string[];
  section?: 'Menagerie' | 'Great Hall';
}

/** Renders the app on the Keep tab, with one app watched unless `watchedApps` is given. */
export async function renderKeep({
  boughtItemIds = [],
  section,
  ...setup
}: KeepSetup = {}): Promise<TestPhone> {
  const phone = await renderApp({
    watchedApps: {[VIDEO]: {}},
    ...setup,
  });
  for (const itemId of boughtItemIds) {
    await phone.dispatch(buyItem(itemId));
  }
  await phone.press(screen.getByRole('tab', {name: 'Keep'}));
  if (section) {
    await phone.press(screen.getByRole('radio', {name: section}));
  }
  return phone;
}

export function listStageIds(stageCount: number): string[] {
  return Array.from({length: stageCount}, (_, index) => `hall-${index + 1}`);
}

/** Counts the copies of an art file on all mounted screens. */
export function countDrawings(fileName: string): number {
  return screen.queryAllByTestId(fileName, {includeHiddenElements: true})
    .length;
}
