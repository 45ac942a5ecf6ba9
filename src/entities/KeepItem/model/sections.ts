import {KEEP_ITEMS, type KeepItem} from './catalog';

export type HallStage = Extract<KeepItem, {section: 'hall'}>;
/** An arm or a pet. */
export type EquippableItem = Exclude<KeepItem, HallStage>;

export const FORGE_ITEMS = KEEP_ITEMS.filter(item => item.section === 'forge');
export const MENAGERIE_ITEMS = KEEP_ITEMS.filter(
  item => item.section === 'menagerie',
);
export const HALL_STAGES = KEEP_ITEMS.filter(item => item.section === 'hall');
