import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

export const TAP_GUARD_MS = 500;

/** Ignores touches for 500 ms after it mounts, since they were meant for what was on screen before. */
export function TapGuard({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const [isGuarding, setIsGuarding] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarding(false), TAP_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    // If the view were flattened once the guard ends, Android would reparent a focused field.
    <View collapsable={false} style={[style, isGuarding && styles.guarding]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({guarding: {pointerEvents: 'none'}});
