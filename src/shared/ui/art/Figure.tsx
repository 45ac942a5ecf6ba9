import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Drawing} from './Layer';

export interface FigureProps {
  /** Width and height in dp. When omitted, the figure fits its parent, which must have a size. */
  size?: number;
}

/** Root Svg props that fit the drawing to a `FigureFrame`, standing on its bottom edge. */
export const FIT_TO_FRAME = {
  width: '100%',
  height: '100%',
  preserveAspectRatio: 'xMidYMax meet',
} as const;

/** Sizes a drawing, and hides it from touches and screen readers. */
export function FigureFrame({
  size,
  children,
}: PropsWithChildren<FigureProps>): ReactElement {
  const frame =
    size === undefined ? StyleSheet.absoluteFill : {width: size, height: size};
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      {children}
    </View>
  );
}

export function Figure({
  drawing: Content,
  size,
}: FigureProps & {drawing: Drawing}): ReactElement {
  return (
    <FigureFrame size={size}>
      <Content {...FIT_TO_FRAME} />
    </FigureFrame>
  );
}

const styles = StyleSheet.create({
  frame: {pointerEvents: 'none'},
});
