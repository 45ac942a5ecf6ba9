import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

export function FieldError({message}: {message: string}): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="close-circle-outline" size={18} color="error" />
      <Text color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  message: {flexShrink: 1},
}));
