import type {ReactElement} from 'react';
import type {OverlayStep} from '../../../entities/Block';
import {selectActiveLock} from '../../../entities/Lock';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {selectShownBlock} from '../../../features/Quest';
import {useAppSelector} from '../../../shared/hooks';
import {ArithmeticStep} from './ArithmeticStep';
import {DurationStep} from './DurationStep';
import {FailedStep} from './FailedStep';
import {LimitReachedStep} from './LimitReachedStep';
import {LockedStep} from './LockedStep';
import {MemoryStep} from './MemoryStep';
import {RiddleStep} from './RiddleStep';

function QuestStep({app}: {app: WatchedApp}): ReactElement | null {
  const quest = useAppSelector(state => selectShownBlock(state)?.quest);
  const failedAttemptCount = useAppSelector(
    state => selectShownBlock(state)?.failedAttemptCount ?? 0,
  );
  const stepProps = {app, failedAttemptCount};

  switch (quest?.type) {
    case 'riddle':
      return <RiddleStep quest={quest} {...stepProps} />;
    case 'memory':
      return <MemoryStep quest={quest} {...stepProps} />;
    case 'arithmetic':
      return <ArithmeticStep quest={quest} {...stepProps} />;
    default:
      return null;
  }
}

function LockStep({app}: {app: WatchedApp}): ReactElement | null {
  const lock = useAppSelector(state => selectActiveLock(state, app.id));
  const failedQuest = useAppSelector(state => state.overlay.failedQuest);

  if (!lock) {
    return null;
  }
  return failedQuest ? (
    <FailedStep app={app} lock={lock} quest={failedQuest} />
  ) : (
    <LockedStep app={app} lock={lock} />
  );
}

export function CurrentStep({
  app,
  step,
}: {
  app: WatchedApp;
  step: OverlayStep;
}): ReactElement {
  switch (step) {
    case 'limitReached':
      return <LimitReachedStep app={app} />;
    case 'quest':
      return <QuestStep app={app} />;
    case 'durationPicker':
      return <DurationStep app={app} />;
    case 'locked':
      return <LockStep app={app} />;
  }
}
