import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {Button, Text, useLayout, type ColorToken} from '../../../shared/ui';
import type {MemoryPhase, MemoryQuestState} from '../hooks/useMemoryQuest';

const PHASE_COLORS: Record<MemoryPhase, ColorToken> = {
  playback: 'onSurfaceVariant',
  retryPlayback: 'error',
  input: 'onSurface',
};

export function MemoryPrompt({
  state: {phase, isSpoken, replaySequence},
}: {
  state: MemoryQuestState;
}): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useLayout();
  const prompt = t(`quest.memory.${isSpoken ? 'spoken' : 'visual'}.${phase}`);

  // A live region would not speak the first prompt, since it reports only changes.
  useEffect(() => {
    if (isSpoken) {
      AccessibilityInfo.announceForAccessibility(prompt);
    }
  }, [isSpoken, prompt]);

  return (
    <>
      <Text
        variant="bodyLarge"
        color={PHASE_COLORS[phase]}
        align={isWide ? 'center' : 'left'}>
        {prompt}
      </Text>
      {/* Any touch interrupts a screen reader's speech, so a symbol is easily missed. */}
      {isSpoken && (
        <Button
          variant="tonal"
          size="compact"
          icon="volume-high"
          label={t('quest.memory.replay')}
          onPress={replaySequence}
        />
      )}
    </>
  );
}
