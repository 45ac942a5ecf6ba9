import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {getMemorySymbol} from '../../../entities/Quest/ui';
import {useIsScreenReaderEnabled} from './useIsScreenReaderEnabled';

/** 120 ms in and 380 ms held. The fade out runs in the rest of the interval. */
const FLASH_DURATION_MS = 500;
const VISUAL_TIMING = {startDelayMs: 600, intervalMs: 800};
/** Leaves time to speak the instruction, and then each symbol's name. */
const SPOKEN_TIMING = {startDelayMs: 4000, intervalMs: 1600};

export interface Playback {
  flashingCellIndex: number | null;
  playedCount: number;
  isFinished: boolean;
}

const INITIAL_PLAYBACK: Playback = {
  flashingCellIndex: null,
  playedCount: 0,
  isFinished: false,
};

/** Plays `sequence` from its start each time `isEnabled` becomes true. */
export function useSequencePlayback(
  sequence: readonly number[],
  isEnabled: boolean,
): Playback {
  const {startDelayMs, intervalMs} = useIsScreenReaderEnabled()
    ? SPOKEN_TIMING
    : VISUAL_TIMING;
  const [playback, setPlayback] = useState(INITIAL_PLAYBACK);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const timeoutIds = sequence.flatMap((cellIndex, index) => {
      const flashDelayMs = startDelayMs + index * intervalMs;
      const playedCount = index + 1;
      return [
        setTimeout(() => {
          AccessibilityInfo.announceForAccessibility(
            getMemorySymbol(cellIndex).name,
          );
          setPlayback({
            flashingCellIndex: cellIndex,
            playedCount,
            isFinished: false,
          });
        }, flashDelayMs),
        setTimeout(
          () =>
            setPlayback({
              flashingCellIndex: null,
              playedCount,
              isFinished: playedCount === sequence.length,
            }),
          flashDelayMs + FLASH_DURATION_MS,
        ),
      ];
    });
    return () => {
      timeoutIds.forEach(clearTimeout);
      setPlayback(INITIAL_PLAYBACK);
    };
  }, [sequence, isEnabled, startDelayMs, intervalMs]);

  return playback;
}
