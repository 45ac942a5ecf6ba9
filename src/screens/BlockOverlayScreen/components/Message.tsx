import type {ReactElement, ReactNode} from 'react';
import {Trans} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, Text, useLayout, type ColorToken} from '../../../shared/ui';

/** A title and the lines under it: centred in portrait, left-aligned in landscape. */
export function Message({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const {isWide} = useLayout();
  return (
    <View style={[styles.message, isWide && styles.sideMessage]}>
      <Text
        role="heading"
        variant="headlineMedium"
        align={isWide ? 'left' : 'center'}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface MessageLineProps {
  /** Translated text, in which `<strong>` marks the emphasis. It must hold no app label or typed text. */
  markup: string;
  emphasisColor?: ColorToken;
}

export function MessageLine({
  markup,
  emphasisColor = 'onSurface',
}: MessageLineProps): ReactElement {
  const {isWide} = useLayout();
  return (
    <Text
      variant="bodyLarge"
      color="onSurfaceVariant"
      align={isWide ? 'left' : 'center'}>
      <Trans
        defaults={markup}
        components={{
          strong: <Text variant="titleSmall" color={emphasisColor} />,
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({
  message: {alignItems: 'center'},
  sideMessage: {alignItems: 'flex-start'},
  title: {marginBottom: spacing.xs},
});
