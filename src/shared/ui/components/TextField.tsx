import type {ReactElement} from 'react';
import {
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {TextInput} from 'react-native-paper';
import {useControlledText, useLayout, type ControlledText} from '../hooks';
import {createStyleHook} from '../theme';
import {FieldError} from './FieldError';
import {Text} from './Text';

type KeyboardProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'editable'
  | 'inputMode'
  | 'maxLength'
  | 'onSubmitEditing'
  | 'returnKeyType'
  | 'submitBehavior'
>;

interface TextFieldProps extends ControlledText, KeyboardProps {
  label: string;
  errorMessage?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  value,
  onChangeText,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  style,
  ...keyboardProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const {isLargeText} = useLayout();
  const textProps = useControlledText({value, onChangeText});

  return (
    <View style={[styles.field, style]}>
      {/* Paper's floating label keeps to one line of a fixed height, which clips large text. */}
      {isLargeText && (
        <Text aria-hidden color="onSurfaceVariant">
          {label}
        </Text>
      )}
      <TextInput
        mode="outlined"
        // In landscape, Android would replace the screen with a full-screen editor.
        disableFullscreenUI
        label={isLargeText ? undefined : label}
        aria-label={label}
        error={isInvalid}
        outlineStyle={styles.outline}
        style={styles.input}
        {...keyboardProps}
        {...textProps}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  field: {gap: spacing.sm},
  outline: {borderRadius: radii.field},
  input: {backgroundColor: colors.surface},
}));
