import Halberd from '../../assets/art/arm-halberd.svg';
import IronSword from '../../assets/art/arm-iron-sword.svg';
import KiteShield from '../../assets/art/arm-kite-shield.svg';
import LionShield from '../../assets/art/arm-lion-shield.svg';
import OakShield from '../../assets/art/arm-oak-shield.svg';
import Runeblade from '../../assets/art/arm-runeblade.svg';
import SunShield from '../../assets/art/arm-sun-shield.svg';
import WarHammer from '../../assets/art/arm-war-hammer.svg';
import Dragon from '../../assets/art/dragon.svg';
import Hound from '../../assets/art/hound.svg';
import type {Drawing} from './Layer';

export type WeaponId = 'iron-sword' | 'war-hammer' | 'halberd' | 'runeblade';
export type ShieldId =
  'oak-shield' | 'kite-shield' | 'lion-shield' | 'sun-shield';
export type PetId = 'hound' | 'dragon';
export type ItemArtId = WeaponId | ShieldId | PetId;

export const ITEM_DRAWINGS: Record<ItemArtId, Drawing> = {
  'iron-sword': IronSword,
  'war-hammer': WarHammer,
  halberd: Halberd,
  runeblade: Runeblade,
  'oak-shield': OakShield,
  'kite-shield': KiteShield,
  'lion-shield': LionShield,
  'sun-shield': SunShield,
  hound: Hound,
  dragon: Dragon,
};
