import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, TextInput} from 'react-native';
import {
  createStyleHook,
  Text,
  useAppTheme,
  useControlledText,
  type ControlledText,
} from '../../../shared/ui';

interface MinutesInputProps extends ControlledText {
  label: string;
  isInvalid: boolean;
}

/** Has no `maxLength` and filters no characters, since either would turn a typing slip into another valid number. */
export function MinutesInput({
  label,
  isInvalid,
  value,
  onChangeText,
}: MinutesInputProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useControlledText({value, onChangeText});

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.field,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        autoComplete="off"
        selectTextOnFocus
        cursorColor={colors.primary}
        maxFontSizeMultiplier={1.5}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...textProps}
      />
      <Text aria-hidden color="onSurfaceVariant" style={styles.unit}>
        {t('rules.limit.unit')}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii, typography}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 100,
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.outline,
  },
  focused: {
    borderColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.primary,
  },
  invalid: {
    borderColor: colors.error,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.error,
  },
  input: {
    fontFamily: typography.headlineMedium.fontFamily,
    fontSize: typography.headlineMedium.fontSize,
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.onSurface,
    textAlign: 'right',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: {marginTop: spacing.sm},
}));
