import {useId, type ReactElement} from 'react';
import {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const GRADIENT_VECTORS = {
  top: {x1: '0%', y1: '0%', x2: '0%', y2: '100%'},
  left: {x1: '0%', y1: '0%', x2: '100%', y2: '0%'},
  right: {x1: '100%', y1: '0%', x2: '0%', y2: '0%'},
};

interface FadeRectProps {
  opaqueEdge: keyof typeof GRADIENT_VECTORS;
  color: string;
  x?: number;
  width: number;
  height: number;
}

/** A rectangle that fades from `color` at `opaqueEdge` to transparent at the opposite edge. */
export function FadeRect({
  opaqueEdge,
  color,
  x = 0,
  width,
  height,
}: FadeRectProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} {...GRADIENT_VECTORS[opaqueEdge]}>
          <Stop offset={0} stopColor={color} stopOpacity={1} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect x={x} width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}
