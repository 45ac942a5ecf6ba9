import type {EngineThunk} from '../../../engine';
import {
  applyRuleEdits,
  type AppRuleEdit,
} from '../../../entities/PendingChange';
import type {CurfewWindow} from '../../../entities/Rule';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

interface Preset {
  sittingLimitMin: number;
  dailyCapMin: number;
  curfews: [CurfewWindow];
}

export const PRESET_IDS = ['study', 'bedtime', 'detox'] as const;

export type PresetId = (typeof PRESET_IDS)[number];

export const PRESETS: Record<PresetId, Preset> = {
  study: {
    sittingLimitMin: 10,
    dailyCapMin: 45,
    curfews: [{start: '09:00', end: '17:00', days: MONDAY_TO_FRIDAY}],
  },
  bedtime: {
    sittingLimitMin: 20,
    dailyCapMin: 90,
    curfews: [{start: '22:00', end: '07:00', days: EVERY_DAY}],
  },
  detox: {
    sittingLimitMin: 5,
    dailyCapMin: 15,
    curfews: [{start: '20:00', end: '09:00', days: EVERY_DAY}],
  },
};

export function createPresetEdits(
  presetId: PresetId,
  appIds: readonly string[],
): AppRuleEdit[] {
  return appIds.map(appId => ({appId, edit: PRESETS[presetId]}));
}

/** A preset is an ordinary edit of each app's rule, so a looser figure waits like any other. */
export function applyPreset(
  presetId: PresetId,
  appIds: readonly string[],
): EngineThunk {
  return (_dispatch, _getState, engine) =>
    engine.runEdit(state =>
      applyRuleEdits(state, createPresetEdits(presetId, appIds)),
    );
}
