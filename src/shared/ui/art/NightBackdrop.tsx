import {memo, useId, type ReactElement} from 'react';
import {Circle, Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import StarField from '../../assets/art/star-field.svg';
import {darkColors} from '../theme';
import {BackdropCanvas} from './BackdropCanvas';
import {Layer} from './Layer';

/** The side of the star field's viewBox. */
const STAR_FIELD_SIZE = 600;

interface NightBackdropProps {
  /** The centre of the glow, as fractions of the width and the height. */
  centerX?: number;
  centerY?: number;
  hasStars?: boolean;
}

/** A radial glow with stars around it, on the dark background. Fills its parent. */
export const NightBackdrop = memo(
  ({
    centerX = 0.5,
    centerY = 0.35,
    hasStars = true,
  }: NightBackdropProps): ReactElement => {
    const gradientId = useId();
    return (
      <BackdropCanvas>
        {canvas => {
          const x = canvas.width * centerX;
          const y = canvas.height * centerY;
          return (
            <>
              <Defs>
                <RadialGradient id={gradientId}>
                  <Stop offset={0.2} stopColor={darkColors.nightGlow} />
                  <Stop offset={1} stopColor={darkColors.background} />
                </RadialGradient>
              </Defs>
              <Rect {...canvas} fill={darkColors.background} />
              <Circle
                cx={x}
                cy={y}
                r={Math.max(canvas.width, canvas.height) / 2}
                fill={`url(#${gradientId})`}
              />
              {hasStars && (
                <Layer
                  drawing={StarField}
                  width={STAR_FIELD_SIZE}
                  transform={`translate(${x - STAR_FIELD_SIZE / 2} ${y - STAR_FIELD_SIZE / 2})`}
                />
              )}
            </>
          );
        }}
      </BackdropCanvas>
    );
  },
);
