import {i18n} from '../../../shared/config/i18n';
import type {ColorToken, IconName} from '../../../shared/ui';

/** By cell index, row by row. */
const MEMORY_SYMBOLS = [
  {id: 'crown', icon: 'crown', color: 'onSurface'},
  {id: 'sword', icon: 'sword', color: 'primary'},
  {id: 'moon', icon: 'moon-waning-crescent', color: 'curfew'},
  {id: 'key', icon: 'key-variant', color: 'onSuccessContainer'},
  {id: 'flame', icon: 'fire', color: 'reward'},
  {id: 'bell', icon: 'bell', color: 'error'},
  {id: 'feather', icon: 'feather', color: 'curfew'},
  {id: 'tower', icon: 'chess-rook', color: 'primary'},
  {id: 'leaf', icon: 'leaf', color: 'success'},
] as const;

export interface MemorySymbol {
  name: string;
  icon: IconName;
  color: ColorToken;
}

export function getMemorySymbol(cellIndex: number): MemorySymbol {
  const symbol = MEMORY_SYMBOLS[cellIndex];
  if (!symbol) {
    throw new RangeError(`cellIndex must be from 0 to 8, got ${cellIndex}`);
  }
  const {id, icon, color} = symbol;
  return {name: i18n.t(`quest.memory.symbols.${id}`), icon, color};
}
