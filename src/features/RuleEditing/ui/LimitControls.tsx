import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_LIMIT_MIN} from '../../../entities/Rule';
import {formatLimit, getRuleFieldLabel} from '../../../entities/Rule/ui';
import {SelectableChip, spacing, useLayout} from '../../../shared/ui';
import {parseMinutes, type LimitField} from '../model';
import {MinutesInput} from './MinutesInput';

const PRESETS_MIN: Record<LimitField, number[]> = {
  sittingLimitMin: [5, 10, 15, 30],
  dailyCapMin: [15, 30, 60, 120],
};

/** In a narrower window the chips shrink, to stay beside the input. */
const MIN_WIDTH_FOR_FULL_CHIPS = 390;

interface LimitControlsProps {
  field: LimitField;
  text: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

export function LimitControls({
  field,
  text,
  isInvalid,
  onChangeText,
}: LimitControlsProps): ReactElement {
  const {t} = useTranslation();
  const {width, isNarrow, isLargeText, isWide} = useLayout();
  const label = getRuleFieldLabel(field);
  const typedMin = parseMinutes(text, MAX_LIMIT_MIN[field]);
  const isStacked = (isNarrow || isLargeText) && !isWide;
  const isCompact = width < MIN_WIDTH_FOR_FULL_CHIPS && !isStacked;

  return (
    <View style={[styles.controls, !isStacked && styles.row]}>
      <MinutesInput
        label={t('rules.limit.inputLabel', {field: label})}
        value={text}
        isInvalid={isInvalid}
        onChangeText={onChangeText}
      />
      <View
        role="radiogroup"
        aria-label={t('rules.limit.presetsLabel', {field: label})}
        style={[
          styles.presets,
          isCompact && styles.compactPresets,
          isWide && styles.widePresets,
        ]}>
        {PRESETS_MIN[field].map(presetMin => (
          <SelectableChip
            key={presetMin}
            label={String(presetMin)}
            aria-label={t('rules.limit.presetLabel', {
              field: label,
              value: formatLimit(presetMin),
            })}
            isSelected={presetMin === typedMin}
            hitSlop={2}
            onPress={() => onChangeText(String(presetMin))}
            style={[styles.chip, isCompact && styles.compactChip]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  presets: {flexDirection: 'row', gap: spacing.sm},
  compactPresets: {gap: spacing.xs},
  widePresets: {width: '65%'},
  chip: {flexGrow: 1},
  compactChip: {minWidth: 44, minHeight: 44},
});
