import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import {useAppStore, useDevice} from '../../../shared/hooks';
import {SECOND_MS, type ElapsedTime} from '../../../shared/lib/time';
import {getElapsedTime} from '../model/checkpoint';

/** False inside a tab that is not selected. */
export const ScreenVisibilityContext = createContext(true);

/**
 * Returns the elapsed time, and re-renders the caller each time it enters a new period of
 * `periodMs`. Call it in the smallest component that shows the time. It stops in a hidden screen.
 */
export function useNow(periodMs: number = SECOND_MS): ElapsedTime {
  const {clock} = useDevice();
  const store = useAppStore();
  const isVisible = useContext(ScreenVisibilityContext);
  const readNow = useCallback(
    () => getElapsedTime(store.getState().checkpoint, clock.readClock()),
    [store, clock],
  );
  const [, setPeriodIndex] = useState(() => Math.floor(readNow() / periodMs));

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    const updatePeriod = (): void =>
      setPeriodIndex(Math.floor(readNow() / periodMs));
    const intervalId = setInterval(updatePeriod, SECOND_MS);
    // Timers are frozen in the background. The engine runs on resume, which ends the stale period.
    const unsubscribe = store.subscribe(updatePeriod);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [isVisible, periodMs, readNow, store]);

  return readNow();
}
