import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../hooks';
import {createStyleHook, spacing, type Tone} from '../../theme';
import type {IconName} from '../Icon';
import {IconTile} from '../IconTile';
import {KeyboardSafeView} from '../KeyboardSafeView';
import {Text} from '../Text';
import {Backdrop} from './Backdrop';
import {ModalLayer} from './ModalLayer';
import {fadeIn, fadeOut} from './transitions';

/** With less height, as above a keyboard in landscape, pinned buttons would hide a focused field. */
const MIN_HEIGHT_FOR_PINNED_ACTIONS = 240;

export interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called on a backdrop press and on Back. */
  onDismiss: () => void;
  /** Buttons, pinned under the scrolling content where there is room. */
  actions: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function Dialog({
  title,
  message,
  icon,
  tone,
  onDismiss,
  actions,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isLandscape, isLargeText} = useLayout();
  const [hasPinnedActions, setHasPinnedActions] = useState(true);

  return (
    <ModalLayer label={title} onDismiss={onDismiss}>
      <Backdrop onPress={onDismiss} />
      <KeyboardSafeView>
        <View
          onLayout={({nativeEvent: {layout}}) =>
            setHasPinnedActions(layout.height >= MIN_HEIGHT_FOR_PINNED_ACTIONS)
          }
          style={[
            styles.window,
            {marginTop: insets.top, marginBottom: insets.bottom},
          ]}>
          <Animated.View
            entering={fadeIn}
            exiting={fadeOut}
            style={styles.dialog}>
            <ScrollView
              persistentScrollbar
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                isLandscape && styles.landscapeContent,
              ]}>
              {icon && !isLandscape && !isLargeText && (
                <IconTile icon={icon} tone={tone} size={48} isRound />
              )}
              <View style={styles.texts}>
                <Text role="heading" variant="titleLarge">
                  {title}
                </Text>
                {message !== undefined && (
                  <Text color="onSurfaceVariant">{message}</Text>
                )}
              </View>
              {children}
              {!hasPinnedActions && (
                <View style={styles.actions}>{actions}</View>
              )}
            </ScrollView>
            {hasPinnedActions && (
              <View style={[styles.actions, styles.pinned]}>{actions}</View>
            )}
          </Animated.View>
        </View>
      </KeyboardSafeView>
    </ModalLayer>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.sm},
  landscapeContent: {gap: spacing.sm, paddingTop: spacing.lg},
  texts: {gap: spacing.sm},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  pinned: {padding: spacing.xl, paddingTop: spacing.md},
}));
