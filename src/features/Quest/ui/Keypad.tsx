import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevice} from '../../../shared/hooks';
import {createStyleHook, Icon, Text, Touchable} from '../../../shared/ui';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MAX_DIGIT_COUNT = 4;

interface KeypadProps {
  text: string;
  keyHeight: number;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function Keypad({
  text,
  keyHeight,
  onChangeText,
  onSubmit,
}: KeypadProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useDevice();
  const styles = useStyles();
  const rowStyle = [styles.row, {minHeight: keyHeight}];

  function changeText(nextText: string): void {
    haptics.triggerFeedback('selection');
    onChangeText(nextText.slice(0, MAX_DIGIT_COUNT));
  }

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        onPress={() => changeText(text + digit)}
        style={[styles.key, styles.digitKey]}>
        <Text variant="titleLarge" maxFontSizeMultiplier={1.5}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits, index) => (
        <View key={index} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <Touchable
          aria-label={t('quest.arithmetic.deleteDigit')}
          onPress={() => changeText(text.slice(0, -1))}
          style={styles.key}>
          <Icon name="backspace-outline" color="onSurface" />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          rippleColor="onReward"
          onPress={onSubmit}
          style={[styles.key, styles.submitKey]}>
          <Text
            variant="titleSmall"
            color="onReward"
            maxFontSizeMultiplier={1.3}>
            {t('quest.submit')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  keypad: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  digitKey: {backgroundColor: colors.surfaceVariant},
  submitKey: {backgroundColor: colors.reward},
}));
