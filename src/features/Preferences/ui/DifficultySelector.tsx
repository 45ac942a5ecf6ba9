import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../../shared/hooks';
import {
  SectionHeader,
  SegmentedControl,
  spacing,
  useLayout,
} from '../../../shared/ui';
import {setDifficulty} from '../model';

const DIFFICULTIES = ['easy', 'normal'] as const;

export function DifficultySelector(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {isLargeText, isNarrow} = useLayout();
  const difficulty = useAppSelector(state => state.settings.difficulty);
  return (
    <SectionHeader
      title={t('settings.difficulty.title')}
      style={styles.section}
      trailing={
        <SegmentedControl
          label={t('settings.difficulty.title')}
          options={DIFFICULTIES.map(value => ({
            value,
            label: t(`settings.difficulty.${value}`),
          }))}
          value={difficulty}
          onChange={value => dispatch(setDifficulty(value))}
          style={isLargeText || isNarrow ? styles.fullWidth : styles.inline}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  section: {marginVertical: spacing.md},
  inline: {width: 184},
  fullWidth: {width: '100%'},
});
