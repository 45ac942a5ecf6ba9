import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectPendingChange} from '../../../entities/PendingChange';
import {formatCommitmentDelay} from '../../../entities/Settings/ui';
import {useTimeFormat} from '../../../entities/Time/ui';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../../shared/hooks';
import {
  Callout,
  Card,
  ConfirmDialog,
  ListRow,
  useToast,
} from '../../../shared/ui';
import {unwatchApp} from '../model';

export function UnwatchSection({app}: {app: WatchedApp}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const {formatDateTime} = useTimeFormat();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const delayHours = useAppSelector(
    state => state.settings.commitmentDelayHours,
  );
  const pendingUnwatch = useAppSelector(state =>
    selectPendingChange(state, 'unwatch', app.id),
  );

  async function confirmUnwatch(): Promise<void> {
    setIsPromptOpen(false);
    await dispatch(unwatchApp(app.id));
    const change = selectPendingChange(store.getState(), 'unwatch', app.id);
    if (change) {
      showToast(
        t('rules.takesEffect', {time: formatDateTime(change.effectiveAt)}),
      );
    }
  }

  if (pendingUnwatch) {
    return (
      <Callout
        tone="reward"
        icon="timer-sand"
        title={t('rules.unwatch.pendingTitle', {
          time: formatDateTime(pendingUnwatch.effectiveAt),
        })}
        lines={[t('rules.unwatch.pendingMessage')]}
      />
    );
  }
  return (
    <Card padding={0}>
      <ListRow
        title={t('rules.unwatch.action')}
        icon="eye-off-outline"
        isDestructive
        hasChevron={false}
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <ConfirmDialog
          icon="eye-off-outline"
          title={t('rules.unwatch.title', {app: app.label})}
          message={t('rules.unwatch.message', {
            delay: formatCommitmentDelay(delayHours),
          })}
          confirmLabel={t('rules.unwatch.action')}
          cancelLabel={t('rules.unwatch.cancel')}
          isDestructive
          onConfirm={confirmUnwatch}
          onDismiss={() => setIsPromptOpen(false)}
        />
      )}
    </Card>
  );
}
