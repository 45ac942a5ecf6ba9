import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook, Text} from '../../../shared/ui';
import {ShakeView} from './ShakeView';

interface AnswerDisplayProps {
  text: string;
  isWrong: boolean;
}

/** The digits entered on the keypad. */
export function AnswerDisplay({
  text,
  isWrong,
}: AnswerDisplayProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <ShakeView isShaking={isWrong} style={styles.container}>
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={t('quest.arithmetic.enteredAnswer', {answer: text})}
        style={[styles.field, isWrong && styles.wrongField]}>
        <Text
          variant="displaySmall"
          color={isWrong ? 'onErrorContainer' : 'onSurface'}>
          {text}
        </Text>
        {!isWrong && <View style={styles.caret} />}
      </View>
    </ShakeView>
  );
}

const useStyles = createStyleHook(({colors, spacing, radii}) => ({
  container: {alignSelf: 'center', width: 180, maxWidth: '100%'},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 66,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.primary,
  },
  wrongField: {
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
  },
  caret: {width: 2, height: 34, backgroundColor: colors.primary},
}));
