import {screen} from '@testing-library/react-native';
import type {PhoneSetup} from '../../dev/harness';
import {selectPendingChanges} from '../../src/entities/PendingChange';
import {selectRule, type RuleEdit} from '../../src/entities/Rule';
import {saveRule} from '../../src/features/RuleEditing';
import {VIDEO} from './constants';
import {pressButton} from './pressButton';
import {renderApp, type TestPhone} from './renderApp';

export function openVideoEditor(phone: TestPhone) {
  return pressButton(phone, /^Video/);
}

/** Renders the app with Video watched under `rule`, and opens its editor. */
export async function renderEditor(rule: RuleEdit, setup: PhoneSetup = {}) {
  const phone = await renderApp({
    ...setup,
    watchedApps: {[VIDEO]: rule, ...setup.watchedApps},
  });
  await openVideoEditor(phone);
  return phone;
}

/** One half-hour window on Mondays for each of `startHours`. */
export function createHourlyCurfews(startHours: number[]) {
  return startHours.map(hour => ({
    start: `${hour}:00`,
    end: `${hour}:30`,
    days: [1],
  }));
}

/** Moves the last of four windows from 13:00 to 14:00, so that both are in force during the wait. */
export async function renderEditorWithFiveCurfews(
  rule: RuleEdit = {},
  setup: PhoneSetup = {},
) {
  const phone = await renderEditor(
    {...rule, curfews: createHourlyCurfews([10, 11, 12, 13])},
    setup,
  );
  await phone.dispatch(
    saveRule(VIDEO, {curfews: createHourlyCurfews([10, 11, 12, 14])}),
  );
  return phone;
}

export function typeDailyCap(phone: TestPhone, text: string) {
  return phone.typeText(screen.getByLabelText('Daily cap in minutes'), text);
}

export function getRule(phone: TestPhone, appId = VIDEO) {
  return selectRule(phone.getState(), appId);
}

export function getPendingChanges(phone: TestPhone) {
  return selectPendingChanges(phone.getState());
}
