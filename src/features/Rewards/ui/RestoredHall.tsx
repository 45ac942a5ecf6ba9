import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {EquippedHallScene} from '../../../entities/KeepItem/ui';
import {createStyleHook} from '../../../shared/ui';

/** Long enough for the entrance to settle, so that the user sees what changes. */
const REVEAL_DELAY_MS = 700;

/** The hall as it was, into which stage number `stage` then fades. */
export function RestoredHall({stage}: {stage: number}): ReactElement {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(useReducedMotion());

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsRevealed(true), REVEAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.frame}>
      <EquippedHallScene stageCount={isRevealed ? stage : stage - 1} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  frame: {
    width: '100%',
    aspectRatio: 390 / 300,
    overflow: 'hidden',
    borderWidth: 3,
    borderRadius: radii.panel,
    borderColor: colors.reward,
    backgroundColor: colors.nightSky,
  },
}));
