import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useDisplay} from '../display';
import {useLayout} from '../hooks';
import {createStyleHook, MIN_TOUCH_TARGET, spacing} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** In dp at font scale 1, with a segment's share of the screen's padding. */
const MIN_SEGMENT_WIDTH = 92;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Equal segments in one row, or in one column when large text leaves no room for the row. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const {width, isLargeText} = useLayout();
  const {fontScale} = useDisplay();
  const isStacked =
    isLargeText && options.length * MIN_SEGMENT_WIDTH * fontScale > width;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isStacked && styles.row, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={
              isStacked ? undefined : {top: spacing.xs, bottom: spacing.xs}
            }
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isStacked ? styles.stackedSegment : styles.equalWidth,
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
    padding: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceVariant,
  },
  row: {flexDirection: 'row'},
  segment: {
    justifyContent: 'center',
    minHeight: 40,
    padding: spacing.xs,
    borderRadius: radii.panel - spacing.xs,
  },
  equalWidth: {flex: 1},
  stackedSegment: {minHeight: MIN_TOUCH_TARGET},
  selected: {backgroundColor: colors.primary},
}));
