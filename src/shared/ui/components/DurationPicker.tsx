import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useLayout} from '../hooks';
import {createStyleHook, tones, useAppTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface DurationOption<Value> {
  value: Value;
  title: string;
  caption: string;
}

interface DurationPickerProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly DurationOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  tone?: 'primary' | 'reward';
  /** Sizes each option by its text, to fit as many in a row as possible. */
  isDense?: boolean;
}

/** Two columns, or one with large text. An odd last option spans the row. */
export function DurationPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tone = 'primary',
  isDense = false,
}: DurationPickerProps<Value>): ReactElement {
  const {colors} = useAppTheme();
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const {accent, container} = tones[tone];
  const selectedStyle = {
    borderColor: colors[accent],
    backgroundColor: colors[container],
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isLargeText && styles.fullWidth,
              isDense && styles.contentWidth,
              isSelected && [styles.selected, selectedStyle],
            ]}>
            <Text variant={tone === 'reward' ? 'titleLarge' : 'titleMedium'}>
              {option.title}
            </Text>
            <Text color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
              {option.caption}
            </Text>
            {isSelected && (
              <View style={styles.check}>
                <Icon name="check-circle" size={20} color={accent} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii, dark}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 72,
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: dark ? colors.surfaceVariant : colors.outlineVariant,
    backgroundColor: dark ? colors.surfaceVariant : colors.surface,
  },
  fullWidth: {flexBasis: '100%'},
  contentWidth: {flexBasis: 'auto'},
  selected: {
    borderWidth: 2,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.sm - 1,
  },
  // In the corner, clear of a title that fills the option's width.
  check: {position: 'absolute', top: spacing.xs, right: spacing.xs},
}));
