import {StyleSheet} from 'react-native';
import {spacing} from '../../shared/ui';

export const styles = StyleSheet.create({
  compactCard: {paddingVertical: spacing.sm},
  compactRow: {minHeight: 36, paddingVertical: 6},
});
