import type {ReactElement} from 'react';
import {useAppSelector} from '../../../shared/hooks';
import {Knight} from '../../../shared/ui/art';

/** The knight on guard, with the arms that the user has equipped. */
export function EquippedKnight({size}: {size?: number}): ReactElement {
  const {weaponId, shieldId} = useAppSelector(
    state => state.inventory.equipment,
  );
  return (
    <Knight pose="guard" size={size} weaponId={weaponId} shieldId={shieldId} />
  );
}
