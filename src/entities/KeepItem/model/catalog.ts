export const WEAPON_IDS = [
  'iron-sword',
  'war-hammer',
  'halberd',
  'runeblade',
] as const;
export const SHIELD_IDS = [
  'oak-shield',
  'kite-shield',
  'lion-shield',
  'sun-shield',
] as const;
export const PET_IDS = ['hound', 'dragon'] as const;

/** Each section in display order. The hall's stages must be bought in this order. */
export const KEEP_ITEMS = [
  {id: 'oak-shield', section: 'forge', slot: 'shieldId', cost: 40},
  {id: 'iron-sword', section: 'forge', slot: 'weaponId', cost: 60},
  {id: 'war-hammer', section: 'forge', slot: 'weaponId', cost: 100},
  {id: 'kite-shield', section: 'forge', slot: 'shieldId', cost: 140},
  {id: 'halberd', section: 'forge', slot: 'weaponId', cost: 200},
  {id: 'lion-shield', section: 'forge', slot: 'shieldId', cost: 260},
  {id: 'runeblade', section: 'forge', slot: 'weaponId', cost: 340},
  {id: 'sun-shield', section: 'forge', slot: 'shieldId', cost: 420},
  {id: 'hound', section: 'menagerie', slot: 'petId', cost: 300},
  {id: 'dragon', section: 'menagerie', slot: 'petId', cost: 1200},
  {id: 'hall-1', section: 'hall', stage: 1, cost: 40},
  {id: 'hall-2', section: 'hall', stage: 2, cost: 80},
  {id: 'hall-3', section: 'hall', stage: 3, cost: 120},
  {id: 'hall-4', section: 'hall', stage: 4, cost: 160},
  {id: 'hall-5', section: 'hall', stage: 5, cost: 220},
  {id: 'hall-6', section: 'hall', stage: 6, cost: 280},
  {id: 'hall-7', section: 'hall', stage: 7, cost: 340},
  {id: 'hall-8', section: 'hall', stage: 8, cost: 400},
  {id: 'hall-9', section: 'hall', stage: 9, cost: 480},
  {id: 'hall-10', section: 'hall', stage: 10, cost: 560},
] as const;

export type KeepItem = (typeof KEEP_ITEMS)[number];
export type KeepItemId = KeepItem['id'];
export type KeepSection = KeepItem['section'];

export function findKeepItem(itemId: string): KeepItem | undefined {
  return KEEP_ITEMS.find(item => item.id === itemId);
}
