import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../../components';
import {useDisplay} from '../../display';
import {useLayout} from '../../hooks';
import {
  DarkTheme,
  MIN_TOUCH_TARGET,
  darkColors,
  radii,
  spacing,
} from '../../theme';
import {Landscape} from '../Landscape';
import {
  FIGURE_MARGIN_RATIO,
  HEADER_HEIGHTS,
  getFigureSize,
  getGroundHeight,
  getHeaderHeight,
} from './headerLayout';
import type {SidePadding} from './useSidePadding';

const TITLE_ROW_HEIGHT = MIN_TOUCH_TARGET;
const DEFAULT_MIN_TEXT_WIDTH = 200;
/** Keeps text off the bright band above the horizon, where it would lose contrast. */
const HORIZON_CLEARANCE = {portrait: 96, landscape: 72};
const MAX_CENTER_FIGURE_HEIGHT = 292;

export interface IllustratedHeaderProps {
  title?: string;
  /** A chip at the end of the title row. */
  trailing?: ReactNode;
  /** Text under the title. */
  headerContent?: ReactNode;
  /** Opaque chips at the bottom of the header. They wrap. */
  headerActions?: ReactNode;
  /** Art with no `size`, to the right of the text. It shrinks, then disappears, to leave `minTextWidth`. */
  figure?: ReactNode;
  /** Art with no `size`, centred under the title. */
  centerFigure?: ReactNode;
  /** Replaces the landscape. It must fill its parent. */
  background?: ReactNode;
  /** One of `HEADER_HEIGHTS`. */
  headerHeight?: number;
  /** The width that the text needs at font scale 1, in dp. */
  minTextWidth?: number;
}

/** The bottom `radii.panel` dp of the header lie behind the panel's rounded corners. */
export function IllustratedHeader({
  title,
  trailing,
  headerContent,
  headerActions,
  figure,
  centerFigure,
  background,
  headerHeight = HEADER_HEIGHTS.default,
  minTextWidth = DEFAULT_MIN_TEXT_WIDTH,
  sidePadding,
}: IllustratedHeaderProps & {sidePadding: SidePadding}): ReactElement {
  const layout = useLayout();
  const {fontScale} = useDisplay();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const height = getHeaderHeight(headerHeight, layout);

  // The figure may use the screen padding on its right, and the title row unless a chip is there.
  const figureRight = sidePadding.paddingRight - spacing.md;
  const figureTop = paddingTop + (trailing ? TITLE_ROW_HEIGHT : 0);
  const freeWidth =
    layout.width -
    sidePadding.paddingLeft -
    minTextWidth * fontScale -
    figureRight;
  const figureSize = figure ? getFigureSize(freeWidth, height - figureTop) : 0;
  const figureMargin = figureSize * FIGURE_MARGIN_RATIO;
  const figureFrame = {
    width: figureSize,
    height: figureSize,
    right: figureRight - figureMargin,
  };
  const besideFigure = {
    marginRight: Math.max(0, figureSize - 2 * figureMargin - spacing.md),
  };
  const centerFigureTop = paddingTop + (layout.isLandscape ? 0 : spacing.xxl);
  const centerFigureFrame = {
    height: Math.min(height - centerFigureTop, MAX_CENTER_FIGURE_HEIGHT),
  };
  const horizonSpacer = {
    height: HORIZON_CLEARANCE[layout.isLandscape ? 'landscape' : 'portrait'],
  };
  const headerFrame = {minHeight: height + radii.panel, paddingTop};

  return (
    <DarkTheme>
      <View style={[styles.header, headerFrame, sidePadding]}>
        {background ? (
          <View style={styles.background}>{background}</View>
        ) : (
          <Landscape
            hasStars={Boolean(centerFigure)}
            hasScrim={!centerFigure}
            groundHeight={getGroundHeight(height) + radii.panel}
          />
        )}
        {centerFigure && (
          <View style={[styles.figure, styles.centerFigure, centerFigureFrame]}>
            {centerFigure}
          </View>
        )}
        {figureSize > 0 && (
          <View style={[styles.figure, figureFrame]}>{figure}</View>
        )}
        {title !== undefined && (
          <View style={[styles.titleRow, !trailing && besideFigure]}>
            <Text variant="headlineMedium" role="heading" style={styles.title}>
              {title}
            </Text>
            {trailing}
          </View>
        )}
        <View style={[styles.content, besideFigure]}>{headerContent}</View>
        {headerActions ? (
          <View style={[styles.actions, besideFigure]}>{headerActions}</View>
        ) : (
          <View style={horizonSpacer} />
        )}
      </View>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: radii.panel, backgroundColor: darkColors.nightSky},
  // Ends just under the panel's edge, so that the panel hides little of the scene.
  background: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: radii.panel - spacing.sm,
  },
  figure: {position: 'absolute', bottom: radii.panel, pointerEvents: 'none'},
  centerFigure: {left: 0, right: 0},
  titleRow: {
    minHeight: TITLE_ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: {flexShrink: 1},
  content: {flexGrow: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
