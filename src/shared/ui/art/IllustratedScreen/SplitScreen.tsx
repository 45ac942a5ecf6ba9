import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLayout} from '../../hooks';
import {DarkTheme, createStyleHook, radii, spacing} from '../../theme';
import {Landscape} from '../Landscape';

const GROUND_HEIGHT = 96;

interface SplitScreenProps {
  headerContent?: ReactNode;
  /** Art with no `size`. */
  centerFigure: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** For wide windows: the illustration on the left, and the panel with its footer on the right. */
export function SplitScreen({
  headerContent,
  centerFigure,
  footer,
  children,
}: SplitScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isLargeText} = useLayout();
  const sceneInsets = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginBottom: insets.bottom,
  };
  const panelInsets = {
    marginTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  const footerView = <View style={styles.footer}>{footer}</View>;

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={styles.backdrop}>
        <Landscape hasStars groundHeight={GROUND_HEIGHT} />
      </View>
      <DarkTheme>
        <View style={[styles.scene, sceneInsets]}>
          <View style={styles.headerContent}>{headerContent}</View>
          <View style={styles.figure}>{centerFigure}</View>
        </View>
      </DarkTheme>
      <View style={[styles.panel, panelInsets]}>
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <View style={styles.content}>{children}</View>
          {isLargeText && footerView}
        </ScrollView>
        {!isLargeText && footerView}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, flexDirection: 'row', backgroundColor: colors.nightSky},
  // Reaches under the panel's rounded corner.
  backdrop: {position: 'absolute', top: 0, bottom: 0, left: 0, width: '50%'},
  scene: {flex: 2, paddingVertical: spacing.sm},
  headerContent: {minHeight: spacing.xxl, paddingHorizontal: spacing.xl},
  figure: {flex: 1, marginHorizontal: spacing.sm},
  panel: {
    flex: 3,
    overflow: 'hidden',
    borderTopLeftRadius: radii.panel,
    backgroundColor: colors.background,
  },
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    padding: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  footer: {paddingHorizontal: spacing.xl, paddingTop: spacing.xs},
}));
