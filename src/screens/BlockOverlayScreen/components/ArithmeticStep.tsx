import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ArithmeticQuest} from '../../../entities/Quest';
import {AnswerDisplay, Keypad, useTypedAnswer} from '../../../features/Quest';
import {
  FieldError,
  MIN_TOUCH_TARGET,
  spacing,
  Text,
  useLayout,
} from '../../../shared/ui';
import {QuestLayout, type QuestStepProps} from './QuestLayout';

const KEY_HEIGHT = 60;
const SIDE_KEYPAD_WIDTH = 264;
/** In portrait, a lower window gets the smallest keys and a smaller expression. */
const MIN_REGULAR_HEIGHT = 700;

export function ArithmeticStep(
  props: QuestStepProps<ArithmeticQuest>,
): ReactElement {
  const {t} = useTranslation();
  const {height, isWide, isNarrow, isLargeText} = useLayout();
  const {text, isWrong, errorMessage, changeText, submitText} = useTypedAnswer(
    props.quest,
    props.failedAttemptCount,
  );
  const {
    operator,
    operands: [first, second, third],
  } = props.quest;
  const isShort = height < MIN_REGULAR_HEIGHT;
  const isCompact = isShort || isNarrow || isLargeText;

  return (
    <QuestLayout
      {...props}
      controlsWidth={SIDE_KEYPAD_WIDTH}
      prompt={
        <View style={styles.prompt}>
          <Text
            variant={isCompact ? 'displaySmall' : 'displayLarge'}
            align="center"
            // Any larger, and the expression wraps on a 360 dp screen.
            maxFontSizeMultiplier={isCompact ? 1.15 : 1}>
            {t('quest.arithmetic.expression', {first, operator, second, third})}
          </Text>
          <AnswerDisplay text={text} isWrong={isWrong} />
          <View style={styles.error}>
            {errorMessage !== undefined && (
              <FieldError message={errorMessage} />
            )}
          </View>
        </View>
      }
      controls={
        <Keypad
          // A key pressed while a wrong answer shows starts the next answer.
          text={isWrong ? '' : text}
          keyHeight={isShort && !isWide ? MIN_TOUCH_TARGET : KEY_HEIGHT}
          onChangeText={changeText}
          onSubmit={submitText}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  prompt: {gap: spacing.sm},
  // Reserves the message's line, so that nothing moves when it appears.
  error: {minHeight: 24, alignItems: 'center', justifyContent: 'center'},
});
