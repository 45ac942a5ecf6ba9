import {memo, type ReactElement} from 'react';
import Svg from 'react-native-svg';
import Halt from '../../assets/art/knight-halt.svg';
import Quest from '../../assets/art/knight-quest.svg';
import Rest from '../../assets/art/knight-rest.svg';
import Salute from '../../assets/art/knight-salute.svg';
import {FIT_TO_FRAME, Figure, FigureFrame, type FigureProps} from './Figure';
import {GuardLayers, KNIGHT_VIEW_SIZE, type KnightArms} from './GuardLayers';

export type KnightPose = 'guard' | 'halt' | 'quest' | 'salute' | 'rest';

/** The distance from the top of a `Knight` to his feet, as a fraction of `size`. */
export const KNIGHT_FEET_RATIO = 300 / KNIGHT_VIEW_SIZE;

const UNARMED_POSES = {halt: Halt, quest: Quest, salute: Salute, rest: Rest};

interface KnightProps extends FigureProps, KnightArms {
  /** Only `guard` shows the arms. */
  pose: KnightPose;
}

export const Knight = memo(
  ({pose, size, weaponId, shieldId}: KnightProps): ReactElement => {
    if (pose !== 'guard') {
      return <Figure drawing={UNARMED_POSES[pose]} size={size} />;
    }
    return (
      <FigureFrame size={size}>
        <Svg
          {...FIT_TO_FRAME}
          viewBox={`0 0 ${KNIGHT_VIEW_SIZE} ${KNIGHT_VIEW_SIZE}`}>
          <GuardLayers weaponId={weaponId} shieldId={shieldId} />
        </Svg>
      </FigureFrame>
    );
  },
);
