import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing, useLayout} from '../../../shared/ui';
import {textEntrance} from '../lib/transitions';

/** From the status bar to the lower edge of the chip's row, in portrait. */
export const CHIP_ROW_HEIGHT = 56;

interface SceneLayoutProps {
  /** Fills the space that the content leaves. */
  scene: ReactNode;
  chip: ReactNode;
  children: ReactNode;
}

/** A scene above the content, or beside it in landscape. The scene shrinks before the content scrolls. */
export function SceneLayout({
  scene,
  chip,
  children,
}: SceneLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {isWide, isLargeText} = useLayout();

  const contentPadding = isWide
    ? {
        paddingTop: spacing.sm,
        paddingLeft: spacing.lg,
        paddingRight: insets.right + spacing.xl,
        paddingBottom: insets.bottom + spacing.sm,
      }
    : {
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.lg,
      };

  return (
    <View style={[styles.fill, isWide && styles.row]}>
      <View
        style={[
          styles.scene,
          {paddingTop: insets.top + spacing.sm},
          isWide && styles.sideScene,
        ]}>
        {scene}
        {!isWide && chip}
      </View>
      <ScrollView
        style={
          isWide
            ? [
                styles.sideContent,
                isLargeText && styles.largeSideContent,
                {marginTop: insets.top},
              ]
            : styles.bottomContent
        }
        contentContainerStyle={[styles.scrollContent, contentPadding]}>
        {isWide && <View style={styles.sideChip}>{chip}</View>}
        <Animated.View
          entering={textEntrance}
          style={isWide ? styles.sideSections : styles.sections}>
          {children}
        </Animated.View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  scene: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  sideScene: {flexBasis: 0, paddingHorizontal: 0},
  bottomContent: {
    flexGrow: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
  },
  sideContent: {flexGrow: 0, width: '52%', minWidth: 360},
  largeSideContent: {width: '66%'},
  scrollContent: {flexGrow: 1, justifyContent: 'center'},
  sideChip: {alignItems: 'flex-start', marginBottom: spacing.sm},
  sections: {gap: spacing.xl, paddingTop: spacing.sm},
  sideSections: {gap: spacing.md},
});
