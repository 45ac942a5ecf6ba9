import {useEffect, useRef} from 'react';
import {BackHandler} from 'react-native';

/** Consumes Android Back while `onBack` is defined. The handler that was enabled last runs. */
export function useBackHandler(onBack: (() => void) | undefined): void {
  // Subscribing again for each new callback would move this handler ahead of newer ones.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  const isEnabled = onBack !== undefined;
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current?.();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
