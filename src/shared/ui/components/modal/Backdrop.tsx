import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {createStyleHook} from '../../theme';
import {fadeIn, fadeOut} from './transitions';

/** Hidden from screen readers, whose users dismiss with the Back gesture or a button. */
export function Backdrop({onPress}: {onPress?: () => void}): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      aria-hidden
      entering={fadeIn}
      exiting={fadeOut}
      style={styles.backdrop}>
      <Pressable
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.backdrop},
}));
