import {useEffect, useState} from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useAppSelector} from '../../../shared/hooks';
import {motion} from '../../../shared/ui';

const COUNT_DURATION_MS = 600;

/** Counts down from the balance before `spentGold` was paid to the current one. */
export function useBalanceCountdown(spentGold: number): number {
  const gold = useAppSelector(state => state.wallet.gold);
  const animatedExtraGold = useSharedValue(spentGold);
  const [extraGold, setExtraGold] = useState(spentGold);

  useEffect(() => {
    animatedExtraGold.set(
      withDelay(
        motion.durationMs.medium,
        withTiming(0, {duration: COUNT_DURATION_MS}),
      ),
    );
  }, [animatedExtraGold]);

  useAnimatedReaction(
    () => Math.round(animatedExtraGold.get()),
    (current, previous) => {
      if (current !== (previous ?? spentGold)) {
        scheduleOnRN(setExtraGold, current);
      }
    },
  );

  return gold + extraGold;
}
