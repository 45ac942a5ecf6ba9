import {memo, type ReactElement} from 'react';
import {G} from 'react-native-svg';
import Rubble from '../../assets/art/hall-rubble.svg';
import Ruin from '../../assets/art/hall-ruin.svg';
import Stage1 from '../../assets/art/hall-stage-01.svg';
import Stage2 from '../../assets/art/hall-stage-02.svg';
import Stage3 from '../../assets/art/hall-stage-03.svg';
import Stage4 from '../../assets/art/hall-stage-04.svg';
import Stage5 from '../../assets/art/hall-stage-05.svg';
import Stage6 from '../../assets/art/hall-stage-06.svg';
import Stage7 from '../../assets/art/hall-stage-07.svg';
import Stage8 from '../../assets/art/hall-stage-08.svg';
import Stage9 from '../../assets/art/hall-stage-09.svg';
import Stage10 from '../../assets/art/hall-stage-10.svg';
import {BackdropCanvas} from './BackdropCanvas';
import {GuardLayers, KNIGHT_VIEW_SIZE, type KnightArms} from './GuardLayers';
import {ITEM_DRAWINGS, type PetId} from './itemDrawings';
import {LANDSCAPE, LandscapeLayers} from './LandscapeLayers';
import {Layer} from './Layer';

const STAGES = [
  Stage1,
  Stage2,
  Stage3,
  Stage4,
  Stage5,
  Stage6,
  Stage7,
  Stage8,
  Stage9,
  Stage10,
];
const HALL_SIZE = {width: 390, height: 300};
/** The units that must stay visible: the ground, the tallest banner and some sky above it. */
const MIN_VISIBLE_HEIGHT = 288;
const KNIGHT_TRANSFORM = `translate(8 169) scale(${124 / KNIGHT_VIEW_SIZE})`;
const PET_SIZE = 64;
const PET_TRANSFORM = 'translate(114 226)';

export interface HallPictureProps extends KnightArms {
  /** The number of stages restored, 0 to 10. */
  stageCount: number;
  hasKnight?: boolean;
  petId?: PetId | null;
}

export const HallPicture = memo(
  ({
    stageCount,
    hasKnight = false,
    weaponId,
    shieldId,
    petId,
  }: HallPictureProps): ReactElement => (
    <BackdropCanvas>
      {canvas => {
        const scale = Math.min(
          canvas.width / LANDSCAPE.width,
          canvas.height / MIN_VISIBLE_HEIGHT,
        );
        return (
          <LandscapeLayers
            canvas={canvas}
            scale={scale}
            top={canvas.height - HALL_SIZE.height * scale}
            hasStars
            hasMoon>
            <Layer drawing={Ruin} {...HALL_SIZE} />
            {stageCount === 0 && <Layer drawing={Rubble} {...HALL_SIZE} />}
            {STAGES.slice(0, stageCount).map((stage, index) => (
              <Layer key={index} drawing={stage} {...HALL_SIZE} />
            ))}
            {hasKnight && (
              <G transform={KNIGHT_TRANSFORM}>
                <GuardLayers weaponId={weaponId} shieldId={shieldId} />
              </G>
            )}
            {petId && (
              <Layer
                drawing={ITEM_DRAWINGS[petId]}
                width={PET_SIZE}
                transform={PET_TRANSFORM}
              />
            )}
          </LandscapeLayers>
        );
      }}
    </BackdropCanvas>
  ),
);
