import type {ReactElement, ReactNode} from 'react';
import {
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createStyleHook, spacing} from '../theme';
import {Touchable} from './Touchable';

interface CardProps extends AccessibilityProps {
  onPress?: () => void;
  isSelected?: boolean;
  padding?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  isSelected = false,
  padding = spacing.lg,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  // The border takes its width from the padding, so selecting a card moves nothing.
  const borderWidth = isSelected ? 2 : 1;
  const cardStyle = [
    styles.card,
    isSelected && styles.selected,
    {borderWidth, padding: Math.max(0, padding - borderWidth)},
    style,
  ];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary},
}));
