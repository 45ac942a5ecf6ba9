import {memo, type ReactElement} from 'react';
import {darkColors} from '../theme';
import {BackdropCanvas} from './BackdropCanvas';
import {FadeRect} from './FadeRect';
import {LANDSCAPE, LandscapeLayers} from './LandscapeLayers';

const DEFAULT_GROUND_RATIO = 0.28;
/** The units of sky that span the canvas above the horizon. */
const VISIBLE_SKY_HEIGHT = 240;
/** Keeps the bright band of the sunset low, however tall the text above it is. */
const MAX_SCALE_BEHIND_TEXT = 1.1;
/** The drawing is enlarged by up to this factor to span the width with no side tiles. */
const MAX_COVER_FACTOR = 1.2;

/** Returns dp per unit of the drawing. */
function getScale(
  width: number,
  skyHeight: number,
  groundHeight: number,
  isBehindText: boolean,
): number {
  const skyScale = Math.min(
    skyHeight / VISIBLE_SKY_HEIGHT,
    isBehindText ? MAX_SCALE_BEHIND_TEXT : Infinity,
  );
  const groundScale = groundHeight / (LANDSCAPE.height - LANDSCAPE.horizonY);
  const coverScale = width / LANDSCAPE.width;
  const canCover = coverScale <= skyScale * MAX_COVER_FACTOR;
  return Math.max(skyScale, groundScale, canCover ? coverScale : 0);
}

interface LandscapeProps {
  /** Stars and high clouds. */
  hasStars?: boolean;
  /** Darkens the sky for light text. */
  hasScrim?: boolean;
  /** From the horizon to the bottom edge, in dp. */
  groundHeight?: number;
}

/** Hills at dusk. Fills its parent, anchored at the bottom. */
export const Landscape = memo(
  ({
    hasStars = false,
    hasScrim = false,
    groundHeight,
  }: LandscapeProps): ReactElement => (
    <BackdropCanvas>
      {canvas => {
        const ground = Math.min(
          groundHeight ?? canvas.height * DEFAULT_GROUND_RATIO,
          canvas.height / 2,
        );
        const horizonY = canvas.height - ground;
        const scale = getScale(canvas.width, horizonY, ground, hasScrim);
        return (
          <>
            <LandscapeLayers
              canvas={canvas}
              scale={scale}
              top={horizonY - LANDSCAPE.horizonY * scale}
              hasStars={hasStars}
              hasMoon={false}
            />
            {hasScrim && (
              <FadeRect
                opaqueEdge="top"
                color={darkColors.nightSky}
                width={canvas.width}
                height={horizonY}
              />
            )}
          </>
        );
      }}
    </BackdropCanvas>
  ),
);
