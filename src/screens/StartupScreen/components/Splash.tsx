import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {darkColors} from '../../../shared/ui';
import {HelmMark} from '../../../shared/ui/art';

/** In dp. The helm is as large as on the native splash, which this view replaces. */
const HELM_SIZE = 192;

export function Splash(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <HelmMark size={HELM_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkColors.background,
  },
});
