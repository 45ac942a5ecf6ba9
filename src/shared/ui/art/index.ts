export {GateBackdrop} from './GateBackdrop';
export type {KnightArms} from './GuardLayers';
export {HallScene} from './HallScene';
export {
  HEADER_HEIGHTS,
  IllustratedList,
  IllustratedPage,
  IllustratedScreen,
} from './IllustratedScreen';
export {
  Coin,
  HelmMark,
  ItemArt,
  OverlayPermissionArt,
  ScrollArt,
  UsagePermissionArt,
} from './illustrations';
export type {ItemArtId, PetId, ShieldId, WeaponId} from './itemDrawings';
export {KNIGHT_FEET_RATIO, Knight, type KnightPose} from './Knight';
export {KnightWithPets} from './KnightWithPets';
export {Landscape} from './Landscape';
export {NightBackdrop} from './NightBackdrop';
