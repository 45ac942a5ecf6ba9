import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useAppTheme, type ColorToken} from '../theme';

interface ProgressRingProps {
  /** The outer diameter in dp. */
  size: number;
  strokeWidth: number;
  /** From 0 to 1, clockwise from the top. Other values are clamped. */
  progress: number;
  color: ColorToken;
  trackColor?: ColorToken;
  /** Centred inside the ring. */
  children?: ReactNode;
}

/** Decorative: the figure that it shows must also be given as text. */
export function ProgressRing({
  size,
  strokeWidth,
  progress,
  color,
  trackColor = 'surfaceVariant',
  children,
}: ProgressRingProps): ReactElement {
  const {colors} = useAppTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };

  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[
                circumference * Math.min(progress, 1),
                circumference,
              ]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
