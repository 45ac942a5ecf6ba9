import type {EngineThunk} from '../../src/engine';
import {selectPendingChanges} from '../../src/entities/PendingChange';
import {getSolution} from '../../src/entities/Quest';
import type {CommitmentDelayHours} from '../../src/entities/Settings';
import {
  loadInstalledApps,
  watchApps,
} from '../../src/features/AppSelection/model';
import {
  cancelPendingChange,
  requestErase,
  setCommitmentDelay,
} from '../../src/features/Commitment/model';
import {lockApps} from '../../src/features/LockNow/model';
import {
  acceptQuest,
  answerQuest,
  chooseLockDuration,
  refuseQuest,
  selectShownBlock,
  startExtension,
} from '../../src/features/Quest/model';
import {buyItem} from '../../src/features/Rewards/model';
import {saveRule, unwatchApp} from '../../src/features/RuleEditing/model';
import {SECOND_MS} from '../../src/shared/lib/time';
import type {AppHarness} from './AppHarness';
import {getPackageName, type Step} from './scenarioSchema';

export type ActionStep = Exclude<Step, {action: 'expectState'}>;

/** Wrong for every riddle, sum and cell sequence. */
const WRONG_ANSWER = '-1';

function watchInstalledApp(packageName: string): EngineThunk<Promise<void>> {
  return async dispatch => {
    const apps = await dispatch(loadInstalledApps());
    await dispatch(
      watchApps(apps.filter(app => app.packageName === packageName)),
    );
  };
}

function getAnswerThunk(state: RootState, isCorrect: boolean): EngineThunk {
  const quest = selectShownBlock(state)?.quest;
  return answerQuest(quest && isCorrect ? getSolution(quest) : WRONG_ANSWER);
}

export function performStep(
  harness: AppHarness,
  step: ActionStep,
): Promise<void> {
  const {device} = harness;
  switch (step.action) {
    case 'advanceTime':
      return device.advanceTime(step.durationSec * SECOND_MS);
    case 'openApp':
    case 'switchActivity':
    case 'uninstallApp':
    case 'installApp':
      return device[step.action](getPackageName(step.app));
    case 'openSplitScreen':
      return device.openSplitScreen([
        getPackageName(step.apps[0]),
        getPackageName(step.apps[1]),
      ]);
    case 'navigateHome':
    case 'openMainActivity':
    case 'turnScreenOff':
    case 'turnScreenOn':
    case 'killProcess':
    case 'restartProcess':
      return device[step.action]();
    case 'setClock':
      return device.setClock(step.time);
    case 'setTimeZone':
      return device.setTimeZone(step.timeZone);
    case 'reboot':
      return device
        .reboot({
          offDurationMs: step.offDurationSec * SECOND_MS,
          time: step.time,
        })
        .then(() => device.restartProcess());
    case 'setPermission':
      return device.setPermission(step.permission, step.isGranted);
    case 'failWrites':
      return device.failWrites(step.callCount);
    case 'delayUsageCalls':
      return device.delayUsageCalls(step.callCount, step.delayMs);

    case 'watchApp':
      return harness.dispatchThunk(watchInstalledApp(getPackageName(step.app)));
    case 'unwatchApp':
      return harness.dispatchThunk(unwatchApp(getPackageName(step.app)));
    case 'saveRule':
      return harness.dispatchThunk(
        saveRule(getPackageName(step.app), step.rule),
      );
    case 'setCommitmentDelay':
      return harness.dispatchThunk(
        setCommitmentDelay(step.delayHours as CommitmentDelayHours),
      );
    case 'cancelPendingChange':
      return harness.dispatchThunk(
        cancelPendingChange(
          selectPendingChanges(harness.getState())[step.index]?.id ?? '',
        ),
      );
    case 'requestErase':
      return harness.dispatchThunk(requestErase());
    case 'buyItem':
      return harness.dispatchThunk(buyItem(step.itemId));
    case 'startExtension':
      return harness.dispatchThunk(startExtension());
    case 'acceptQuest':
      return harness.dispatchThunk(acceptQuest());
    case 'refuseQuest':
      return harness.dispatchThunk(refuseQuest());
    case 'answerQuest':
      return harness.dispatchThunk(
        getAnswerThunk(harness.getState(), step.isCorrect),
      );
    case 'chooseLockDuration':
      return harness.dispatchThunk(chooseLockDuration(step.lockDuration));
    case 'lockNow':
      return harness.dispatchThunk(
        lockApps(step.apps.map(getPackageName), step.lockDuration),
      );
  }
}
