import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../hooks';
import {createStyleHook, spacing} from '../../theme';

interface ModalFooterProps {
  hasDivider: boolean;
  /** Receives the height without the bottom inset. */
  onHeightChange: (height: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ModalFooter({
  hasDivider,
  onHeightChange,
  style,
  children,
}: ModalFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useLayout().isLandscape ? spacing.sm : spacing.lg;

  return (
    <View
      onLayout={event =>
        onHeightChange(event.nativeEvent.layout.height - insets.bottom)
      }
      style={[
        styles.footer,
        hasDivider && [styles.divider, {paddingTop: padding}],
        {paddingBottom: insets.bottom + padding},
        style,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
  },
  divider: {borderTopWidth: 1, borderTopColor: colors.outlineVariant},
}));
