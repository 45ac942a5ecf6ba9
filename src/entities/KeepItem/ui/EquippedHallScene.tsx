import type {ReactElement} from 'react';
import {useAppSelector} from '../../../shared/hooks';
import {HallScene} from '../../../shared/ui/art';

/** The hall, with the knight, his equipped arms and his pet. Fills its parent. */
export function EquippedHallScene({
  stageCount,
}: {
  stageCount: number;
}): ReactElement {
  const equipment = useAppSelector(state => state.inventory.equipment);
  return <HallScene stageCount={stageCount} hasKnight {...equipment} />;
}
