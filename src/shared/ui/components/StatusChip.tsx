import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyleHook, tones, useAppTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/**
 * Not Paper's Chip, which truncates a label such as "Locked until 1:20 AM tomorrow", and which
 * screen readers announce as a disabled button when it has no action.
 */
export function StatusChip({
  label,
  tone,
  icon,
  style,
}: StatusChipProps): ReactElement {
  const {colors} = useAppTheme();
  const styles = useStyles();
  const {container, onContainer} = tones[tone];

  return (
    <View style={[styles.chip, {backgroundColor: colors[container]}, style]}>
      {icon && <Icon name={icon} size={16} color={onContainer} />}
      <Text variant="labelMedium" color={onContainer} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({spacing, radii}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.twoLineButton,
  },
  label: {flexShrink: 1, paddingHorizontal: 2},
}));
