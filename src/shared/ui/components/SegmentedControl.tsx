import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useLayout} from '../hooks';
import {createStyleHook, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const {isLargeText} = useLayout();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLargeText && styles.wrappingTrack, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: spacing.xs, bottom: spacing.xs}}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isLargeText ? styles.contentWidth : styles.equalWidth,
              isSelected && styles.selected,
            ]}>
            <Text
              variant="labelLarge"
              color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceVariant,
  },
  wrappingTrack: {flexWrap: 'wrap'},
  segment: {
    justifyContent: 'center',
    minHeight: 40,
    padding: spacing.xs,
    borderRadius: radii.panel - spacing.xs,
  },
  equalWidth: {flex: 1},
  contentWidth: {flexGrow: 1, paddingHorizontal: spacing.md},
  selected: {backgroundColor: colors.primary},
}));
