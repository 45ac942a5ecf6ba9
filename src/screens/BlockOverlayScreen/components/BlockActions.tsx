import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  acceptQuest,
  refuseQuest,
  startExtension,
} from '../../../features/Quest';
import {useAppDispatch} from '../../../shared/hooks';
import {Button, spacing, Text, useLayout} from '../../../shared/ui';
import type {BlockDescription} from '../lib/blockDescription';
import {HomeButton} from './HomeButton';

export function BlockActions({
  acceptCaption,
  canExtend,
  leavingOutcome,
}: Pick<
  BlockDescription,
  'acceptCaption' | 'canExtend' | 'leavingOutcome'
>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isLargeText, isNarrow} = useLayout();
  const secondaryStyle =
    !isLargeText && (isNarrow ? styles.contentWidth : styles.equalWidth);
  const hasHomeButton = leavingOutcome === 'noLock';

  return (
    <View style={styles.actions}>
      <Button
        variant="reward"
        label={t('overlay.actions.accept')}
        caption={acceptCaption}
        onPress={() => dispatch(acceptQuest())}
      />
      <View style={[styles.actions, !isLargeText && styles.row]}>
        {canExtend && (
          <Button
            variant="neutral"
            label={t('overlay.actions.extend')}
            caption={t('overlay.actions.extendCaption')}
            onPress={() => dispatch(startExtension())}
            style={secondaryStyle}
          />
        )}
        <Button
          variant="neutral"
          label={t('overlay.actions.refuse')}
          caption={t('overlay.actions.refuseCaption')}
          onPress={() => dispatch(refuseQuest())}
          style={secondaryStyle}
        />
      </View>
      <View style={styles.leaving}>
        <Text color="onSurfaceVariant" align="center">
          {t(`overlay.leaving.${leavingOutcome}`)}
        </Text>
        {hasHomeButton && <HomeButton variant="tonal" size="compact" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  equalWidth: {flex: 1},
  contentWidth: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm},
  leaving: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    // Contains the Home button's hitSlop, which Android clips to the parent.
    paddingVertical: spacing.xs,
    marginBottom: -spacing.sm,
  },
});
