import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {getLeavingOutcome} from '../../../entities/Block';
import type {Lock} from '../../../entities/Lock';
import {
  formatLockCause,
  LockCountdown,
  OutlastingNotice,
} from '../../../entities/Lock/ui';
import {useTimeFormat} from '../../../entities/Time/ui';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {Callout, spacing, Text, useLayout} from '../../../shared/ui';
import {NightBackdrop} from '../../../shared/ui/art';
import {backdropEntrance} from '../lib/transitions';
import {AppChip} from './AppChip';
import {GoldHint} from './GoldHint';
import {HomeButton} from './HomeButton';
import {LockScene} from './LockScene';
import {SceneLayout} from './SceneLayout';

export function LockedStep({
  app,
  lock,
}: {
  app: WatchedApp;
  lock: Lock;
}): ReactElement {
  const {t} = useTranslation();
  const {formatEndTime} = useTimeFormat();
  const {isWide} = useLayout();
  // Lock now does not answer an open block, which can still lead to a longer lock.
  const isKnightLockDue = useAppSelector(({sittings}) => {
    const sitting = sittings[app.id];
    return sitting !== undefined && getLeavingOutcome(sitting) === 'knightLock';
  });
  const align = isWide ? 'left' : 'center';

  return (
    <>
      <Animated.View
        entering={backdropEntrance}
        style={StyleSheet.absoluteFill}>
        <NightBackdrop
          centerX={isWide ? 0.25 : 0.5}
          centerY={isWide ? 0.5 : 0.35}
        />
      </Animated.View>
      <SceneLayout
        scene={<LockScene lock={lock} />}
        chip={<AppChip app={app} />}>
        <View style={isWide ? styles.sideSummary : styles.summary}>
          <Text variant="labelLarge" color="onSurfaceVariant">
            {t('overlay.locked.timeLeft')}
          </Text>
          <LockCountdown lock={lock} />
          <Text role="heading" variant="titleLarge" align={align}>
            {t('overlay.locked.until', {time: formatEndTime(lock.endsAt)})}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant" align={align}>
            {formatLockCause(lock)}
          </Text>
        </View>
        <View style={isWide ? styles.sideFooter : styles.footer}>
          {isKnightLockDue && (
            <Callout
              tone="primary"
              icon="lock-clock"
              title={t('overlay.locked.openBlock')}
            />
          )}
          <OutlastingNotice appId={app.id} endsAt={lock.endsAt} />
          {!isWide && <GoldHint />}
          <HomeButton />
        </View>
      </SceneLayout>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md},
  sideSummary: {alignItems: 'flex-start'},
  footer: {gap: spacing.lg},
  sideFooter: {gap: spacing.sm},
});
