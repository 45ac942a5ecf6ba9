import type {PropsWithChildren, ReactElement} from 'react';
import {G, Rect} from 'react-native-svg';
import Moon from '../../assets/art/landscape-moon.svg';
import Sky from '../../assets/art/landscape-sky.svg';
import Stars from '../../assets/art/landscape-stars.svg';
import Sun from '../../assets/art/landscape-sun.svg';
import Terrain from '../../assets/art/landscape-terrain.svg';
import {darkColors} from '../theme';
import type {CanvasSize} from './BackdropCanvas';
import {Layer} from './Layer';

/** The viewBox of the landscape files, and the y at which the hill meets the sky. */
export const LANDSCAPE = {width: 390, height: 320, horizonY: 210};

const TILE_SIZE = {width: LANDSCAPE.width, height: LANDSCAPE.height};
/** Tiles overlap by one unit, so that antialiasing leaves no seam. */
const TILE_STEP = LANDSCAPE.width - 1;

/** Returns the indexes of the tiles that `visibleWidth` needs on both sides of tile 0. */
function getSideTileIndexes(visibleWidth: number): number[] {
  const sideWidth = (Math.round(visibleWidth) - LANDSCAPE.width) / 2;
  const countPerSide = Math.max(0, Math.ceil(sideWidth / TILE_STEP));
  return Array.from({length: countPerSide}, (_, index) => [
    -index - 1,
    index + 1,
  ]).flat();
}

/** Odd tiles are mirrored, so that the terrain is continuous across each edge. */
function getTileTransform(index: number): string {
  const x = index * TILE_STEP;
  return index % 2 === 0
    ? `translate(${x} 0)`
    : `translate(${x + LANDSCAPE.width} 0) scale(-1 1)`;
}

interface LandscapeLayersProps {
  canvas: CanvasSize;
  /** dp per unit of the drawing. */
  scale: number;
  /** The canvas y of the drawing's top edge. */
  top: number;
  hasStars: boolean;
  hasMoon: boolean;
}

/** Centres the landscape on the canvas and extends it to the sides and top. Children use the drawing's units. */
export function LandscapeLayers({
  canvas,
  scale,
  top,
  hasStars,
  hasMoon,
  children,
}: PropsWithChildren<LandscapeLayersProps>): ReactElement {
  const left = (canvas.width - LANDSCAPE.width * scale) / 2;
  return (
    <>
      <Rect {...canvas} fill={darkColors.nightSky} />
      <G transform={`translate(${left} ${top}) scale(${scale})`}>
        {[...getSideTileIndexes(canvas.width / scale), 0].map(index => (
          <G key={index} transform={getTileTransform(index)}>
            <Layer drawing={Sky} {...TILE_SIZE} />
            {index === 0 && <Layer drawing={Sun} {...TILE_SIZE} />}
            {hasStars && <Layer drawing={Stars} {...TILE_SIZE} />}
            {index === 0 && hasMoon && <Layer drawing={Moon} {...TILE_SIZE} />}
            <Layer drawing={Terrain} {...TILE_SIZE} />
          </G>
        ))}
        {children}
      </G>
    </>
  );
}
