import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View, type ViewStyle} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Quest} from '../../../entities/Quest';
import {AttemptsLeft} from '../../../entities/Quest/ui';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {
  createStyleHook,
  SectionHeader,
  spacing,
  useLayout,
} from '../../../shared/ui';
import {Knight, NightBackdrop} from '../../../shared/ui/art';
import {backdropEntrance} from '../lib/transitions';
import {GateScene} from './GateScene';
import {KnightEntrance} from './KnightEntrance';
import {QuestToolbar} from './QuestToolbar';

/** In landscape, a narrower window has no room for the knight beside the prompt. */
const MIN_WIDTH_FOR_KNIGHT = 720;

export interface QuestStepProps<QuestOfType extends Quest> {
  app: WatchedApp;
  quest: QuestOfType;
  failedAttemptCount: number;
}

interface QuestLayoutProps extends QuestStepProps<Quest> {
  prompt: ReactNode;
  controls: ReactNode;
  /** The width of `controls` in landscape, in dp. */
  controlsWidth: number;
  /** Keeps `controls` directly above the keyboard, while the prompt scrolls. */
  hasTextInput?: boolean;
}

function QuestHeading({
  quest,
  failedAttemptCount,
  style,
}: QuestStepProps<Quest> & {style?: ViewStyle}): ReactElement {
  const {t} = useTranslation();
  return (
    <SectionHeader
      title={t(`quest.titles.${quest.type}`)}
      variant="titleLarge"
      style={style}
      trailing={<AttemptsLeft failedAttemptCount={failedAttemptCount} />}
    />
  );
}

function StackedLayout({
  prompt,
  controls,
  hasTextInput,
  ...stepProps
}: QuestLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.scene, {paddingTop: insets.top}]}>
        <View style={styles.sceneArt}>
          <GateScene pose="quest" isCropped />
        </View>
        <QuestToolbar app={stepProps.app} />
      </View>
      <Animated.View
        entering={backdropEntrance}
        style={[styles.panel, {paddingBottom: insets.bottom}]}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={styles.panelScroll}
          contentContainerStyle={styles.panelContent}>
          <QuestHeading {...stepProps} />
          {prompt}
          {!hasTextInput && controls}
        </ScrollView>
        {hasTextInput && <View style={styles.pinnedControls}>{controls}</View>}
      </Animated.View>
    </>
  );
}

function SplitLayout({
  prompt,
  controls,
  controlsWidth,
  hasTextInput,
  ...stepProps
}: QuestLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, isLargeText} = useLayout();
  const hasKnight =
    width >= MIN_WIDTH_FOR_KNIGHT && !isLargeText && !hasTextInput;
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.sm,
  };

  return (
    <Animated.View entering={backdropEntrance} style={styles.fill}>
      <NightBackdrop centerX={0.2} centerY={0.6} hasStars={false} />
      <View style={[styles.columns, padding]}>
        <View style={styles.fill}>
          <QuestToolbar app={stepProps.app} />
          <View style={styles.columns}>
            {hasKnight && (
              <KnightEntrance style={styles.sideKnight}>
                <Knight pose="quest" />
              </KnightEntrance>
            )}
            <ScrollView
              keyboardShouldPersistTaps="always"
              style={styles.fill}
              contentContainerStyle={styles.columnContent}>
              {hasTextInput ? (
                <View style={styles.fill}>
                  <Knight pose="quest" />
                </View>
              ) : (
                <QuestHeading {...stepProps} style={styles.centeredHeading} />
              )}
              {prompt}
            </ScrollView>
          </View>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="always"
          style={[
            styles.controlsColumn,
            {width: controlsWidth + 2 * spacing.sm},
          ]}
          contentContainerStyle={[
            styles.columnContent,
            styles.controlsContent,
          ]}>
          {hasTextInput && <QuestHeading {...stepProps} />}
          {controls}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

/** The knight above a panel in portrait. In landscape, the prompt on the left and the controls on the right. */
export function QuestLayout(props: QuestLayoutProps): ReactElement {
  const {isWide} = useLayout();
  return isWide ? <SplitLayout {...props} /> : <StackedLayout {...props} />;
}

const useStyles = createStyleHook(({colors, radii}) => ({
  fill: {flex: 1},
  scene: {flexGrow: 1, paddingHorizontal: spacing.lg},
  // Continues behind the panel's rounded corners.
  sceneArt: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -radii.panel,
  },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    overflow: 'hidden',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  panelScroll: {flexGrow: 0},
  panelContent: {gap: spacing.md, padding: spacing.lg},
  pinnedControls: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  columns: {flex: 1, flexDirection: 'row', gap: spacing.md},
  sideKnight: {
    width: '42%',
    maxWidth: 260,
    height: '100%',
    maxHeight: 260,
    alignSelf: 'center',
  },
  columnContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  centeredHeading: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    gap: spacing.xs,
  },
  controlsColumn: {flexGrow: 0},
  controlsContent: {padding: spacing.sm},
}));
