import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getLeavingOutcome} from '../../../entities/Block';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {openBlock, selectCanOpenBlock} from '../../../features/Quest';
import {useAppDispatch, useAppSelector} from '../../../shared/hooks';
import {createStyleHook, InlineButton, Text} from '../../../shared/ui';

/** A curfew block that was left with no lock to follow offers nothing, so asking for an answer would nag. */
function selectNeedsAnswer(state: RootState, appId: string): boolean {
  const sitting = state.sittings[appId];
  if (!sitting?.block || !selectCanOpenBlock(state, appId)) {
    return false;
  }
  return (
    sitting.block.reason !== 'curfew' || getLeavingOutcome(sitting) !== 'noLock'
  );
}

/** Some phones refuse to start the overlay activity from the background, so a block also opens from here. */
export function OpenBlockRow({app}: {app: WatchedApp}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const needsAnswer = useAppSelector(state => selectNeedsAnswer(state, app.id));

  if (!needsAnswer) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Text variant="labelLarge" color="onRewardContainer" style={styles.text}>
        {t('apps.card.openBlock')}
      </Text>
      <InlineButton
        label={t('apps.card.answer')}
        aria-label={t('apps.card.answerLabel', {appLabel: app.label})}
        variant="reward"
        onPress={() => dispatch(openBlock(app.id))}
      />
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.rewardContainer,
  },
  text: {flex: 1},
}));
