import type {ReactElement} from 'react';
import Body from '../../assets/art/knight-guard-body.svg';
import Hands from '../../assets/art/knight-guard-hands.svg';
import DefaultShield from '../../assets/art/knight-guard-shield.svg';
import DefaultWeapon from '../../assets/art/knight-guard-weapon.svg';
import {ITEM_DRAWINGS, type ShieldId, type WeaponId} from './itemDrawings';
import {Layer} from './Layer';

/** The side of every pose's viewBox. */
export const KNIGHT_VIEW_SIZE = 320;
const ARM_VIEW_SIZE = 96;

const ONE_HANDED_TRANSFORM = 'rotate(-7 64 206) translate(-27.2 58) scale(1.9)';
const WEAPON_TRANSFORMS: Record<WeaponId, string> = {
  'iron-sword': ONE_HANDED_TRANSFORM,
  'war-hammer': ONE_HANDED_TRANSFORM,
  runeblade: ONE_HANDED_TRANSFORM,
  halberd: 'translate(-56.5 64) scale(2.5)',
};
const SHIELD_TRANSFORM = 'translate(172 157) scale(1.2)';

export interface KnightArms {
  /** Null draws the default staff. */
  weaponId?: WeaponId | null;
  /** Null draws the default buckler. */
  shieldId?: ShieldId | null;
}

export function GuardLayers({weaponId, shieldId}: KnightArms): ReactElement {
  return (
    <>
      <Layer drawing={Body} width={KNIGHT_VIEW_SIZE} />
      {weaponId ? (
        <Layer
          drawing={ITEM_DRAWINGS[weaponId]}
          width={ARM_VIEW_SIZE}
          transform={WEAPON_TRANSFORMS[weaponId]}
        />
      ) : (
        <Layer drawing={DefaultWeapon} width={KNIGHT_VIEW_SIZE} />
      )}
      {shieldId ? (
        <Layer
          drawing={ITEM_DRAWINGS[shieldId]}
          width={ARM_VIEW_SIZE}
          transform={SHIELD_TRANSFORM}
        />
      ) : (
        <Layer drawing={DefaultShield} width={KNIGHT_VIEW_SIZE} />
      )}
      <Layer drawing={Hands} width={KNIGHT_VIEW_SIZE} />
    </>
  );
}
