import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {completeOnboarding} from '../../features/Preferences';
import {useAppDispatch} from '../../shared/hooks';
import {TapGuard, useBackHandler} from '../../shared/ui';
import {IntroStep} from './components/IntroStep';
import {OverlayStep} from './components/OverlayStep';
import {UsageStep} from './components/UsageStep';

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [stepNumber, setStepNumber] = useState(1);
  useBackHandler(
    stepNumber > 1 ? () => setStepNumber(stepNumber - 1) : undefined,
  );

  return (
    // Each step has its button in the same position, so a double tap would press two of them.
    <TapGuard key={stepNumber} style={styles.screen}>
      {stepNumber === 1 && <IntroStep onContinue={() => setStepNumber(2)} />}
      {stepNumber === 2 && <UsageStep onContinue={() => setStepNumber(3)} />}
      {stepNumber === 3 && (
        <OverlayStep onContinue={() => dispatch(completeOnboarding())} />
      )}
    </TapGuard>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
