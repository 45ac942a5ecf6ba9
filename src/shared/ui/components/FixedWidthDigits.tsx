import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, type TextProps} from './Text';

interface FixedWidthDigitsProps extends Pick<TextProps, 'variant' | 'color'> {
  text: string;
  /** Read by screen readers in place of `text`. */
  label?: string;
}

/** A countdown that keeps its width. Fraunces has no tabular figures, so each digit is centred over an invisible zero. */
export function FixedWidthDigits({
  text,
  label = text,
  ...textProps
}: FixedWidthDigitsProps): ReactElement {
  return (
    <View accessible role="timer" aria-label={label}>
      <View aria-hidden style={styles.row}>
        {[...text].map((character, index) =>
          /\d/.test(character) ? (
            <View key={index}>
              <Text {...textProps} style={styles.spacer}>
                0
              </Text>
              <Text
                {...textProps}
                align="center"
                style={StyleSheet.absoluteFill}>
                {character}
              </Text>
            </View>
          ) : (
            <Text key={index} {...textProps}>
              {character}
            </Text>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  spacer: {opacity: 0},
});
