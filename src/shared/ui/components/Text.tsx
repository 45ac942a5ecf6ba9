import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useAppTheme, type ColorToken, type TextVariant} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

// Text of 30 dp and more is already large; at 200% one word would be wider than the screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  displayLarge: 1.2,
  displaySmall: 1.3,
  headlineMedium: 1.5,
};

export function Text({
  variant = 'bodyMedium',
  color = 'onSurface',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const {colors, typography} = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
    />
  );
}
