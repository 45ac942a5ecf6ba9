import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Footnote, IconTile, Text, spacing} from '../../../shared/ui';
import {IllustratedPage, KnightWithPets} from '../../../shared/ui/art';
import {StepIndicator} from './StepIndicator';

const POINTS = [
  {key: 'block', icon: 'shield-sword', tone: 'primary'},
  {key: 'commitment', icon: 'script-text', tone: 'curfew'},
  {key: 'rewards', icon: 'castle', tone: 'reward'},
] as const;

export function IntroStep({
  onContinue,
}: {
  onContinue: () => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <IllustratedPage
      headerContent={<StepIndicator stepNumber={1} />}
      figure={<KnightWithPets />}
      title={t('onboarding.intro.title')}
      footer={
        <>
          <Button label={t('onboarding.intro.begin')} onPress={onContinue} />
          <Footnote icon="lock-outline" text={t('onboarding.intro.privacy')} />
        </>
      }>
      {POINTS.map(({key, icon, tone}) => (
        <View key={key} accessible style={styles.point}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.texts}>
            <Text variant="titleSmall">
              {t(`onboarding.intro.${key}.title`)}
            </Text>
            <Text color="onSurfaceVariant">
              {t(`onboarding.intro.${key}.description`)}
            </Text>
          </View>
        </View>
      ))}
    </IllustratedPage>
  );
}

const styles = StyleSheet.create({
  point: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
