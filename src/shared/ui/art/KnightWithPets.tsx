import {memo, type ReactElement} from 'react';
import Svg from 'react-native-svg';
import Salute from '../../assets/art/knight-salute.svg';
import {FIT_TO_FRAME, FigureFrame} from './Figure';
import {ITEM_DRAWINGS} from './itemDrawings';
import {Layer} from './Layer';

/** The saluting knight between both pets. Fits its parent. */
export const KnightWithPets = memo((): ReactElement => (
  <FigureFrame>
    <Svg {...FIT_TO_FRAME} viewBox="0 0 390 292">
      <Layer drawing={Salute} width={288} transform="translate(54 2)" />
      <Layer
        drawing={ITEM_DRAWINGS.hound}
        width={124}
        transform="translate(4 166)"
      />
      <Layer
        drawing={ITEM_DRAWINGS.dragon}
        width={124}
        transform="translate(262 166)"
      />
    </Svg>
  </FigureFrame>
));
