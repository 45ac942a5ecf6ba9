import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {applyOpacity, createStyleHook} from '../../../shared/ui';

const STEP_NUMBERS = [1, 2, 3];

export function StepIndicator({
  stepNumber,
}: {
  stepNumber: number;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', {
        step: stepNumber,
        stepCount: STEP_NUMBERS.length,
      })}
      style={styles.row}>
      {STEP_NUMBERS.map(number => (
        <View
          key={number}
          style={[
            styles.dot,
            number <= stepNumber && styles.reached,
            number === stepNumber && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  row: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: 6,
    paddingVertical: spacing.sm,
  },
  dot: {
    width: 12,
    height: 6,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.onSurface, 0.35),
  },
  reached: {backgroundColor: colors.reward},
  current: {width: 28},
}));
