import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook, Icon, Text} from '../../../shared/ui';
import {MAX_ATTEMPT_COUNT} from '../model/quest';

export function AttemptsLeft({
  failedAttemptCount,
}: {
  failedAttemptCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const remainingCount = MAX_ATTEMPT_COUNT - failedAttemptCount;

  return (
    <View style={styles.row}>
      {Array.from({length: MAX_ATTEMPT_COUNT}, (_, index) => (
        <Icon
          key={index}
          name={index < remainingCount ? 'shield' : 'shield-outline'}
          color={index < remainingCount ? 'reward' : 'outline'}
          size={18}
        />
      ))}
      {/* On Android, only a View translates aria-live. */}
      <Text
        variant="labelLarge"
        accessibilityLiveRegion="polite"
        style={styles.label}>
        {t('quest.attemptsLeft', {count: remainingCount})}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 2, flexShrink: 1},
  label: {flexShrink: 1, marginLeft: spacing.xs},
}));
