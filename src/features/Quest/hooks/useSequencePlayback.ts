import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {getMemorySymbol} from '../../../entities/Quest/ui';

/** A flash is 120 ms in and 380 ms held. Its fade out runs in the rest of the interval. */
const VISUAL_TIMING = {startDelayMs: 600, flashMs: 500, intervalMs: 800};
/** Leaves time to speak the prompt, and then each symbol's name. */
const SPOKEN_TIMING = {startDelayMs: 4000, flashMs: 1300, intervalMs: 1600};

interface PlaybackState {
  flashingCellIndex: number | null;
  playedCount: number;
  isFinished: boolean;
}

interface PlaybackOptions {
  isEnabled: boolean;
  isSpoken: boolean;
}

const INITIAL_STATE: PlaybackState = {
  flashingCellIndex: null,
  playedCount: 0,
  isFinished: false,
};

/** Plays `sequence` from its start each time `isEnabled` becomes true, and on `restartPlayback`. */
export function useSequencePlayback(
  sequence: readonly number[],
  {isEnabled, isSpoken}: PlaybackOptions,
): PlaybackState & {restartPlayback(): void} {
  const [state, setState] = useState(INITIAL_STATE);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const {startDelayMs, flashMs, intervalMs} = isSpoken
      ? SPOKEN_TIMING
      : VISUAL_TIMING;
    const timeoutIds = sequence.flatMap((cellIndex, index) => {
      const playedCount = index + 1;

      function startFlash(): void {
        if (isSpoken) {
          AccessibilityInfo.announceForAccessibility(
            getMemorySymbol(cellIndex).name,
          );
        }
        setState({
          flashingCellIndex: cellIndex,
          playedCount,
          isFinished: false,
        });
      }

      function endFlash(): void {
        const isFinished = playedCount === sequence.length;
        setState({flashingCellIndex: null, playedCount, isFinished});
      }

      const flashDelayMs = startDelayMs + index * intervalMs;
      return [
        setTimeout(startFlash, flashDelayMs),
        setTimeout(endFlash, flashDelayMs + flashMs),
      ];
    });
    return () => {
      timeoutIds.forEach(clearTimeout);
      setState(INITIAL_STATE);
    };
  }, [sequence, isEnabled, isSpoken, restartCount]);

  return {...state, restartPlayback: () => setRestartCount(restartCount + 1)};
}
