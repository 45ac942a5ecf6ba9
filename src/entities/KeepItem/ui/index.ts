export * from './EquippedKnight';
