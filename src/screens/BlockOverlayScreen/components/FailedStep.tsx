import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Lock} from '../../../entities/Lock';
import {formatLockDuration, OutlastingNotice} from '../../../entities/Lock/ui';
import {getSolution, type Quest} from '../../../entities/Quest';
import {SymbolSequence} from '../../../entities/Quest/ui';
import {useTimeFormat} from '../../../entities/Time/ui';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {Card, Icon, spacing, Text, useLayout} from '../../../shared/ui';
import {AppChip} from './AppChip';
import {GateScene} from './GateScene';
import {HomeButton} from './HomeButton';
import {Message, MessageLine} from './Message';
import {CHIP_ROW_HEIGHT, SceneLayout} from './SceneLayout';

interface FailedStepProps {
  app: WatchedApp;
  lock: Lock;
  quest: Quest;
}

export function FailedStep({app, lock, quest}: FailedStepProps): ReactElement {
  const {t} = useTranslation();
  const {formatEndTime} = useTimeFormat();
  const {isWide} = useLayout();
  const solution = getSolution(quest);

  return (
    <SceneLayout
      scene={<GateScene pose="guard" topClearance={CHIP_ROW_HEIGHT} />}
      chip={<AppChip app={app} />}>
      <Message title={t('overlay.failed.title')}>
        {typeof solution === 'string' ? (
          <MessageLine
            markup={t('overlay.failed.answer', {answer: solution})}
          />
        ) : (
          <View style={[styles.sequence, isWide && styles.sideSequence]}>
            <MessageLine markup={t('overlay.failed.sequence')} />
            <SymbolSequence sequence={solution} />
          </View>
        )}
      </Message>
      <View style={styles.result}>
        <Card padding={isWide ? spacing.sm : spacing.xl} style={styles.card}>
          <Text color="onSurfaceVariant">
            {t('overlay.failed.knightChose')}
          </Text>
          <Text variant="displaySmall" color="reward" align="center">
            {formatLockDuration(lock)}
          </Text>
          <View style={styles.endTime}>
            <Icon name="lock" size={18} color="onSurface" />
            <Text
              variant="titleSmall"
              align="center"
              style={styles.endTimeText}>
              {t('overlay.locked.until', {time: formatEndTime(lock.endsAt)})}
            </Text>
          </View>
        </Card>
        <OutlastingNotice appId={app.id} endsAt={lock.endsAt} />
      </View>
      <HomeButton />
    </SceneLayout>
  );
}

const styles = StyleSheet.create({
  sequence: {alignItems: 'center', gap: spacing.sm},
  sideSequence: {flexDirection: 'row', flexWrap: 'wrap'},
  result: {gap: spacing.sm},
  card: {alignItems: 'center'},
  endTime: {flexDirection: 'row', alignItems: 'center', gap: 6},
  endTimeText: {flexShrink: 1},
});
