import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyleHook, type TextVariant} from '../theme';
import {Text} from './Text';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  titleVariant?: TextVariant;
  /** Says what to do next. */
  message: string;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  illustration,
  title,
  titleVariant = 'titleLarge',
  message,
  action,
  style,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      {illustration}
      <View style={styles.texts}>
        <Text role="heading" variant={titleVariant} align="center">
          {title}
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyleHook(({spacing}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: {
    gap: spacing.sm,
    width: '100%',
    maxWidth: 340,
    marginBottom: spacing.sm,
  },
}));
