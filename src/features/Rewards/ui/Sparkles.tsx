import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {darkColors} from '../../../shared/ui';

/** A four-pointed star of radius 1. */
const STAR_PATH = 'M0-1Q.16-.16 1 0Q.16.16 0 1Q-.16.16-1 0Q-.16-.16 0-1Z';
/** In a viewBox of 100 by 100, clear of the picture in its middle. */
const STARS = [
  {x: 29, y: 6, radius: 2},
  {x: 69, y: 8, radius: 2.2},
  {x: 12, y: 19, radius: 3.8},
  {x: 88, y: 22, radius: 4.8},
  {x: 15, y: 83, radius: 2.4},
  {x: 83, y: 86, radius: 3.2},
];

/** Fills its square parent. */
export function Sparkles(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      style={StyleSheet.absoluteFill}>
      {STARS.map(({x, y, radius}) => (
        <Path
          key={x}
          d={STAR_PATH}
          fill={darkColors.sparkle}
          transform={`translate(${x} ${y}) scale(${radius})`}
        />
      ))}
    </Svg>
  );
}
