import {memo, type ReactElement} from 'react';
import {Rect} from 'react-native-svg';
import Gate from '../../assets/art/hall-gate-backdrop.svg';
import {darkColors} from '../theme';
import {BackdropCanvas} from './BackdropCanvas';
import {FadeRect} from './FadeRect';
import {Layer} from './Layer';

/** The drawing's viewBox, and the y of the knight's feet in it. */
const GATE = {width: 390, height: 520, feetY: 470};
/** On a wider canvas the sides fade out instead, so that the gate keeps its proportion to the knight. */
const MAX_SCALE = 1.25;
const TOP_FADE_HEIGHT = 96;
const SIDE_FADE_WIDTH = 56;

interface GateBackdropProps {
  /** From the top edge to the knight's feet, in dp. The floor fades out over the next 40 dp. */
  feetY: number;
  /** For a layout with content on the right of the backdrop. */
  hasRightFade?: boolean;
}

/** The castle gate behind the knight. Fills its parent and fades into the dark background. */
export const GateBackdrop = memo(
  ({feetY, hasRightFade = false}: GateBackdropProps): ReactElement => (
    <BackdropCanvas>
      {canvas => {
        const color = darkColors.background;
        const scale = Math.min(canvas.width / GATE.width, MAX_SCALE);
        const margin = Math.round((canvas.width - GATE.width * scale) / 2);
        const sideFade = {color, width: SIDE_FADE_WIDTH, height: canvas.height};
        return (
          <>
            <Rect {...canvas} fill={color} />
            <Layer
              drawing={Gate}
              width={GATE.width}
              height={GATE.height}
              transform={`translate(${margin} ${feetY - GATE.feetY * scale}) scale(${scale})`}
            />
            <FadeRect
              opaqueEdge="top"
              color={color}
              width={canvas.width}
              height={TOP_FADE_HEIGHT}
            />
            {margin > 0 && (
              <FadeRect opaqueEdge="left" x={margin - 1} {...sideFade} />
            )}
            {(margin > 0 || hasRightFade) && (
              <FadeRect
                opaqueEdge="right"
                x={canvas.width - margin - SIDE_FADE_WIDTH + 1}
                {...sideFade}
              />
            )}
          </>
        );
      }}
    </BackdropCanvas>
  ),
);
