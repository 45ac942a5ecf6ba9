import {memo, useId, type ReactElement} from 'react';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {darkColors} from '../../../shared/ui';

const RAY_COUNT = 18;
/** Half the side of the viewBox, whose origin is its centre. */
const RADIUS = 100;

function getEdgePoint(edgeIndex: number): string {
  const angle = ((edgeIndex - 0.5) * Math.PI) / RAY_COUNT;
  return `${RADIUS * Math.sin(angle)} ${-RADIUS * Math.cos(angle)}`;
}

const RAYS_PATH = Array.from(
  {length: RAY_COUNT},
  (_, index) =>
    `M0 0L${getEdgePoint(2 * index)}L${getEdgePoint(2 * index + 1)}Z`,
).join('');

/** Rays on a violet glow, both fading out towards the edge. `size` is in dp. */
export const Sunburst = memo(({size}: {size: number}): ReactElement => {
  const glowId = useId();
  const raysId = useId();
  const extent = {
    cx: 0,
    cy: 0,
    r: RADIUS,
    gradientUnits: 'userSpaceOnUse',
  } as const;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Defs>
        <RadialGradient id={glowId} {...extent}>
          <Stop offset={0.2} stopColor={darkColors.duskViolet} />
          <Stop offset={0.6} stopColor={darkColors.nightGlow} />
          <Stop offset={1} stopColor={darkColors.background} />
        </RadialGradient>
        <RadialGradient id={raysId} {...extent}>
          <Stop offset={0} stopColor={darkColors.duskGlow} stopOpacity={0.9} />
          <Stop
            offset={0.38}
            stopColor={darkColors.duskGlow}
            stopOpacity={0.16}
          />
          <Stop offset={0.72} stopColor={darkColors.duskGlow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={RADIUS} fill={`url(#${glowId})`} />
      <Path d={RAYS_PATH} fill={`url(#${raysId})`} />
    </Svg>
  );
});
