import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../hooks';
import {createStyleHook, spacing} from '../../theme';
import {KeyboardSafeView} from '../KeyboardSafeView';
import {SectionHeader} from '../SectionHeader';
import {Text} from '../Text';
import {Backdrop} from './Backdrop';
import {ModalFooter} from './ModalFooter';
import {ModalLayer} from './ModalLayer';
import {SheetHandle} from './SheetHandle';
import {slideOut} from './transitions';

const TALL_SNAP_POINTS = ['100%'];
/**
 * In dp below `topInset`. After a resize the library ignores a target position of 0, so a sheet
 * that grew to fill its container would stay where it was before the rotation.
 */
const MIN_POSITION = 1;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** A control beside the title. */
  headerAction?: ReactNode;
  /** Replaces the default header; `title` then only names the sheet for screen readers. */
  header?: ReactNode;
  /** Called on a swipe down, a backdrop press and Back; it must unmount the sheet. Without it, the sheet is not dismissible. */
  onDismiss?: () => void;
  /** "content" scrolls `children` when they overflow. "tall" fills the window, and `children` bring a BottomSheetFlatList. */
  size?: 'content' | 'tall';
  hasBackdrop?: boolean;
  /** Pinned above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  headerAction,
  header,
  onDismiss,
  size = 'content',
  hasBackdrop = true,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height, isLargeText} = useLayout();
  const topInset = insets.top + spacing.sm;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const isTall = size === 'tall';
  const isDismissible = onDismiss !== undefined;

  const headerElement = header ?? (
    <View>
      <SectionHeader
        title={title}
        variant="titleLarge"
        trailing={headerAction}
      />
      {subtitle !== undefined && (
        <Text variant="bodyLarge" color="onSurfaceVariant">
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <ModalLayer label={title} onDismiss={onDismiss} footerHeight={footerHeight}>
      {hasBackdrop && <Backdrop onPress={onDismiss} />}
      <Animated.View
        exiting={slideOut}
        pointerEvents="box-none"
        style={[
          styles.window,
          {paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        <View style={styles.column}>
          <KeyboardSafeView>
            <BottomSheet
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              // KeyboardSafeView resizes the container, so the sheet must not move by itself.
              android_keyboardInputMode="adjustResize"
              backgroundComponent={null}
              handleComponent={isDismissible ? SheetHandle : null}
              enableDynamicSizing={!isTall}
              maxDynamicContentSize={height - topInset - MIN_POSITION}
              snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
              enablePanDownToClose={isDismissible}
              enableOverDrag={false}
              // Any other factor pads the sheet beyond the window's bottom edge.
              overDragResistanceFactor={0}
              topInset={topInset}
              onClose={onDismiss}
              style={styles.sheet}>
              <View style={styles.fill}>
                {isTall ? (
                  <View
                    style={[
                      styles.fill,
                      !footer && {paddingBottom: insets.bottom},
                    ]}>
                    <View style={styles.tallHeader}>{headerElement}</View>
                    {children}
                  </View>
                ) : (
                  <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <View
                      style={[
                        styles.content,
                        !isDismissible && styles.contentWithoutHandle,
                        {
                          paddingBottom:
                            footerHeight + insets.bottom + spacing.lg,
                        },
                      ]}>
                      {headerElement}
                      {children}
                    </View>
                  </BottomSheetScrollView>
                )}
                {footer && (
                  <ModalFooter
                    hasDivider={isTall || isLargeText}
                    onHeightChange={setMeasuredFooterHeight}
                    style={!isTall && styles.overlaidFooter}>
                    {footer}
                  </ModalFooter>
                )}
              </View>
            </BottomSheet>
          </KeyboardSafeView>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  window: {flex: 1, alignItems: 'center'},
  column: {flex: 1, width: '100%', maxWidth: 640, pointerEvents: 'box-none'},
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  fill: {flex: 1},
  tallHeader: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
  content: {gap: spacing.lg, paddingHorizontal: spacing.lg},
  contentWithoutHandle: {paddingTop: spacing.xl},
  // The sheet takes its height from the scroll content alone, which is padded by the footer's height.
  overlaidFooter: {position: 'absolute', left: 0, right: 0, bottom: 0},
}));
