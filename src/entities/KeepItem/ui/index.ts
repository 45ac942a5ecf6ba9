export * from './EquippedHallScene';
export * from './EquippedKnight';
export * from './getItemName';
export * from './ItemTile';
