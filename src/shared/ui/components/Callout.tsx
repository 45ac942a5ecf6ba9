import type {ReactElement} from 'react';
import {
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createStyleHook, tones, useAppTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface CalloutProps extends AccessibilityProps {
  tone: Tone;
  icon: IconName;
  title: string;
  lines?: readonly string[];
  style?: StyleProp<ViewStyle>;
}

export function Callout({
  tone,
  icon,
  title,
  lines = [],
  style,
  ...accessibilityProps
}: CalloutProps): ReactElement {
  const {colors} = useAppTheme();
  const styles = useStyles();
  const {container, onContainer} = tones[tone];

  return (
    <View
      accessible
      style={[styles.callout, {backgroundColor: colors[container]}, style]}
      {...accessibilityProps}>
      <Icon name={icon} size={22} color={onContainer} />
      <View style={styles.texts}>
        <Text variant="labelLarge" color={onContainer}>
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({spacing, radii}) => ({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
  texts: {flex: 1},
}));
