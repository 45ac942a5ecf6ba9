import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useControlledText, type ControlledText} from '../hooks';
import {createStyleHook, MIN_TOUCH_TARGET, useAppTheme} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps extends ControlledText {
  label: string;
}

/** Must be rendered inside a Sheet. */
export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const styles = useStyles();
  const textProps = useControlledText({value, onChangeText});

  return (
    <View style={styles.field}>
      <Icon name="magnify" />
      <BottomSheetTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...textProps}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          color="onSurfaceVariant"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii, typography}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    ...typography.bodyLarge,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.onSurface,
  },
}));
