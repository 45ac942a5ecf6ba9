import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Engine} from '../engine';
import {TabNavigator} from '../navigation';
import {OnboardingScreen} from '../screens/OnboardingScreen';
import {StartupScreen} from '../screens/StartupScreen';
import {useAppSelector} from '../shared/hooks';
import {useToast} from '../shared/ui';

function useSaveErrorToast({events}: Engine): void {
  const {t} = useTranslation();
  const showToast = useToast();
  useEffect(() => {
    const showError = (): void => showToast(t('common.couldNotSave'));
    events.on('saveFailed', showError);
    return () => events.off('saveFailed', showError);
  }, [events, showToast, t]);
}

export function MainContent({engine}: {engine: Engine}): ReactElement {
  const isStartupDone = useAppSelector(
    state => state.loadStatus === 'ready' && state.unreadableKeys.length === 0,
  );
  const isOnboardingDone = useAppSelector(
    state => state.settings.onboardingDone,
  );
  useSaveErrorToast(engine);

  if (!isStartupDone) {
    return <StartupScreen onRetry={() => engine.requestSync()} />;
  }
  return isOnboardingDone ? <TabNavigator /> : <OnboardingScreen />;
}
