import type {ReactElement, ReactNode} from 'react';
import type {
  AccessibilityProps,
  PressableProps,
  StyleProp,
  ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {applyOpacity, useAppTheme, type ColorToken} from '../theme';

const RIPPLE_OPACITY = 0.16;

export interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  hitSlop?: PressableProps['hitSlop'];
  rippleColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a ripple, clipped to the border radius in `style`. */
export function Touchable({
  role = 'button',
  rippleColor = 'onSurface',
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const {colors} = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={applyOpacity(colors[rippleColor], RIPPLE_OPACITY)}
      {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
