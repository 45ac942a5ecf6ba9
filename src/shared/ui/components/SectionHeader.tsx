import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyleHook, type TextVariant} from '../theme';
import {Text} from './Text';

interface SectionHeaderProps {
  title: string;
  variant?: TextVariant;
  /** Secondary text at the end of the row, such as a count. */
  caption?: string;
  /** A control at the end of the row. It wraps under the title when there is no room. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  variant = 'titleMedium',
  caption,
  trailing,
  style,
}: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {caption !== undefined && <Text color="onSurfaceVariant">{caption}</Text>}
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: {flexShrink: 1},
}));
