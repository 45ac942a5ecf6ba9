import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Fills the window and shrinks above the keyboard, which an edge-to-edge window does not do itself.
 * The children still pad for the bottom inset; the keyboard covers that padding.
 */
export function KeyboardSafeView({children}: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}>
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, pointerEvents: 'box-none'},
});
