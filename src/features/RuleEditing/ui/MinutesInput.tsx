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
import {useDisplay} from '../../../shared/ui/display';

const MAX_FONT_SCALE = 1.5;
/** The widest digit of the typeface, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.68;
/** Longer text takes a smaller font, to fit beside the preset chips. */
const MAX_LARGE_TEXT_LENGTH = 3;

interface MinutesInputProps extends ControlledText {
  label: string;
  isInvalid: boolean;
}

/**
 * Has no `maxLength` and filters no characters: either would turn a typing slip into another valid
 * number. So would `selectTextOnFocus`, which Android repeats when the input first changes width.
 */
export function MinutesInput({
  label,
  isInvalid,
  value,
  onChangeText,
}: MinutesInputProps): ReactElement {
  const {t} = useTranslation();
  const {colors, typography} = useAppTheme();
  const fontScale = Math.min(useDisplay().fontScale, MAX_FONT_SCALE);
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useControlledText({value, onChangeText});
  const textLength = Math.max(1, textProps.value.length);
  const {fontSize} =
    textLength > MAX_LARGE_TEXT_LENGTH
      ? typography.titleLarge
      : typography.headlineMedium;
  // The input is as wide as its text, which keeps the number and its unit centred together.
  const width = Math.ceil(
    textLength * fontSize * fontScale * DIGIT_WIDTH_RATIO,
  );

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
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, {fontSize, width}]}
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
    justifyContent: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    minHeight: 56,
    paddingHorizontal: spacing.xs,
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
    flexShrink: 1,
    minWidth: 0,
    padding: 0,
    color: colors.onSurface,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: {marginTop: spacing.sm},
}));
