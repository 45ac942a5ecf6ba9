import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {Text} from '../../components';
import {fadeIn} from '../../components/modal/transitions';
import {useDisplay} from '../../display';
import {useLayout} from '../../hooks';
import {spacing} from '../../theme';
import {HEADER_HEIGHTS} from './headerLayout';
import {IllustratedScreen} from './IllustratedScreen';
import {SplitScreen} from './SplitScreen';

/** In dp at font scale 1. In a short window the header gives way, so that this much is left for the panel. */
const PANEL_HEIGHT = 456;
const MIN_HEADER_HEIGHT = 176;

interface IllustratedPageProps {
  /** Art with no `size`. */
  figure: ReactNode;
  /** Above the figure, on the sky. */
  headerContent?: ReactNode;
  /** One of `HEADER_HEIGHTS`. */
  maxHeaderHeight?: number;
  /** A line break in it is dropped in a wide window and at large text. */
  title: string;
  message?: string;
  /** The main action, and under it a text button or a footnote. */
  footer: ReactNode;
  children?: ReactNode;
}

/** A page outside the tabs, with one figure, one message and one main action. */
export function IllustratedPage({
  figure,
  headerContent,
  maxHeaderHeight = HEADER_HEIGHTS.onboarding,
  title,
  message,
  footer,
  children,
}: IllustratedPageProps): ReactElement {
  const {height, isWide, isNarrow, isLargeText} = useLayout();
  const {fontScale} = useDisplay();
  const isCompact = isWide || isNarrow;
  const parts = {
    headerContent,
    footer,
    centerFigure: (
      <Animated.View entering={fadeIn} style={StyleSheet.absoluteFill}>
        {figure}
      </Animated.View>
    ),
  };
  const content = (
    <Animated.View
      entering={fadeIn}
      style={isCompact ? styles.compactContent : styles.content}>
      <View style={isCompact ? styles.compactTexts : styles.texts}>
        <Text
          role="heading"
          variant={isCompact ? 'titleLarge' : 'headlineMedium'}>
          {isWide || isLargeText ? title.replace('\n', ' ') : title}
        </Text>
        {message !== undefined && (
          <Text
            variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
            color="onSurfaceVariant">
            {message}
          </Text>
        )}
      </View>
      {children}
    </Animated.View>
  );

  if (isWide) {
    return <SplitScreen {...parts}>{content}</SplitScreen>;
  }
  return (
    <IllustratedScreen
      {...parts}
      headerHeight={Math.min(
        maxHeaderHeight,
        Math.max(MIN_HEADER_HEIGHT, height - PANEL_HEIGHT * fontScale),
      )}
      padding={isNarrow ? spacing.lg : spacing.xl}>
      {content}
    </IllustratedScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
  compactContent: {gap: spacing.md},
  texts: {gap: spacing.sm},
  compactTexts: {gap: spacing.xs},
});
