import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../hooks';
import {createStyleHook, spacing} from '../../theme';
import {KeyboardSafeView} from '../KeyboardSafeView';
import {ModalFooter} from './ModalFooter';
import {ModalLayer} from './ModalLayer';
import {slideIn, slideOut} from './transitions';

interface FullScreenModalProps {
  /** Names the modal for screen readers. */
  label: string;
  /** Called on Android Back. */
  onDismiss: () => void;
  /** Pinned at the top; usually a ModalHeader. */
  header?: ReactNode;
  /** Buttons, pinned above the keyboard. */
  footer?: ReactNode;
  /** Shown above `footer`, or beside it in landscape. It scrolls when it is long. */
  footerNotice?: ReactNode;
  /** When false, `children` fill the modal, and handle their own scrolling and insets. */
  isScrollable?: boolean;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

/** Open while it is mounted. */
export function FullScreenModal({
  label,
  onDismiss,
  header,
  footer,
  footerNotice,
  isScrollable = true,
  onScroll,
  children,
}: FullScreenModalProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isLandscape} = useLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};

  return (
    <ModalLayer
      label={label}
      onDismiss={onDismiss}
      footerHeight={footer ? footerHeight : 0}>
      <Animated.View entering={slideIn} exiting={slideOut} style={styles.modal}>
        <KeyboardSafeView>
          <View style={sideInsets}>{header}</View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              onScroll={onScroll}
              scrollEventThrottle={32}
              contentContainerStyle={[styles.scrollContent, sideInsets]}>
              <View
                style={[
                  styles.content,
                  !footer && {marginBottom: insets.bottom},
                ]}>
                {children}
              </View>
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && (
            <ModalFooter
              hasDivider
              onHeightChange={setFooterHeight}
              style={[
                styles.footer,
                isLandscape && styles.landscapeFooter,
                {
                  paddingLeft: insets.left + spacing.lg,
                  paddingRight: insets.right + spacing.lg,
                },
              ]}>
              {footerNotice && (
                <ScrollView
                  persistentScrollbar
                  contentContainerStyle={styles.stack}>
                  {footerNotice}
                </ScrollView>
              )}
              <View
                style={[styles.stack, isLandscape && styles.landscapeButtons]}>
                {footer}
              </View>
            </ModalFooter>
          )}
        </KeyboardSafeView>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  modal: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  scrollContent: {flexGrow: 1, alignItems: 'center'},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    width: '100%',
    maxWidth: 640,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {maxHeight: '50%'},
  landscapeFooter: {
    maxHeight: '40%',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  landscapeButtons: {alignSelf: 'flex-end', width: '35%'},
  stack: {gap: spacing.sm},
}));
