import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_TARGET, spacing} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface FootnoteProps {
  text: string;
  icon?: IconName;
}

/** As tall as a text button, so the main button above keeps its position with either. */
export function Footnote({text, icon}: FootnoteProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={16} />}
      <Text color="onSurfaceVariant" align="center" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
  text: {flexShrink: 1},
});
