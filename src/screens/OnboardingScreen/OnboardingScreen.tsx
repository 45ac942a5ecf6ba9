import {useState, type ReactElement} from 'react';
import {completeOnboarding} from '../../features/Preferences';
import {useAppDispatch} from '../../shared/hooks';
import {useBackHandler} from '../../shared/ui';
import {IntroStep} from './components/IntroStep';
import {OverlayStep} from './components/OverlayStep';
import {UsageStep} from './components/UsageStep';

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [stepNumber, setStepNumber] = useState(1);
  useBackHandler(
    stepNumber > 1 ? () => setStepNumber(stepNumber - 1) : undefined,
  );

  switch (stepNumber) {
    case 1:
      return <IntroStep onContinue={() => setStepNumber(2)} />;
    case 2:
      return <UsageStep onContinue={() => setStepNumber(3)} />;
    default:
      return <OverlayStep onContinue={() => dispatch(completeOnboarding())} />;
  }
}
