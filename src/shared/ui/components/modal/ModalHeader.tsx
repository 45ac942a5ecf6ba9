import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, spacing, useAppTheme} from '../../theme';
import {IconButton} from '../IconButton';
import {Text} from '../Text';

interface ModalHeaderProps {
  title: string;
  onClose: () => void;
  /** Between the close button and the title. */
  leading?: ReactNode;
  /** Wraps under the title when there is no room. */
  trailing?: ReactNode;
  /** Truncates the title instead of wrapping `trailing`. */
  isSingleRow?: boolean;
}

export function ModalHeader({
  title,
  onClose,
  leading,
  trailing,
  isSingleRow = false,
}: ModalHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {dark} = useAppTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        isSingleRow && styles.singleRow,
        {paddingTop: insets.top + spacing.xs},
      ]}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <View style={styles.titleRow}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        {leading}
        <Text
          role="heading"
          variant="titleLarge"
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
  singleRow: {flexWrap: 'nowrap'},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
  },
  title: {flexShrink: 1},
}));
