import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {RiddleQuest} from '../../../entities/Quest';
import {RiddleCard, ShakeView, useTypedAnswer} from '../../../features/Quest';
import {
  Button,
  createStyleHook,
  FieldError,
  TextField,
  useLayout,
} from '../../../shared/ui';
import {QuestLayout, type QuestStepProps} from './QuestLayout';

const MAX_ANSWER_LENGTH = 60;
const CONTROLS_WIDTH_RATIO = 0.42;

export function RiddleStep(props: QuestStepProps<RiddleQuest>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useLayout();
  const {text, isWrong, errorMessage, changeText, submitText} = useTypedAnswer(
    props.quest,
    props.failedAttemptCount,
  );

  return (
    <QuestLayout
      {...props}
      hasTextInput
      controlsWidth={width * CONTROLS_WIDTH_RATIO}
      prompt={<RiddleCard question={props.quest.question} />}
      controls={
        <View style={styles.form}>
          <View style={styles.row}>
            <ShakeView isShaking={isWrong} style={styles.field}>
              <TextField
                label={t('quest.answerLabel')}
                value={text}
                isInvalid={isWrong}
                onChangeText={changeText}
                onSubmitEditing={submitText}
                autoFocus
                autoCapitalize="none"
                autoComplete="off"
                maxLength={MAX_ANSWER_LENGTH}
                returnKeyType="done"
                submitBehavior="submit"
              />
            </ShakeView>
            <Button
              variant="reward"
              label={t('quest.submit')}
              onPress={submitText}
              style={styles.button}
            />
          </View>
          {errorMessage !== undefined && <FieldError message={errorMessage} />}
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({spacing, radii}) => ({
  form: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  field: {flex: 1},
  button: {
    paddingHorizontal: spacing.lg,
    minWidth: 96,
    borderRadius: radii.card,
  },
}));
