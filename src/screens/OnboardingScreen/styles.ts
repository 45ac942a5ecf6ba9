import {StyleSheet} from 'react-native';
import {spacing} from '../../shared/ui';

export const styles = StyleSheet.create({
  compactRow: {
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
});
