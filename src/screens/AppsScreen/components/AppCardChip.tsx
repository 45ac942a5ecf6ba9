import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsBlocked} from '../../../entities/Block';
import {AppStatusChip} from '../../../entities/Block/ui';
import {hasLimits, selectRule} from '../../../entities/Rule';
import type {WatchedApp} from '../../../entities/WatchedApp';
import {useAppSelector} from '../../../shared/hooks';
import {StatusChip} from '../../../shared/ui';

export function AppCardChip({app}: {app: WatchedApp}): ReactElement {
  const {t} = useTranslation();
  const needsLimits = useAppSelector(
    state =>
      !hasLimits(selectRule(state, app.id)) && !selectIsBlocked(state, app.id),
  );

  if (!app.isInstalled) {
    return (
      <StatusChip
        label={t('apps.card.notInstalled')}
        tone="neutral"
        icon="cellphone-remove"
      />
    );
  }
  return needsLimits ? (
    <StatusChip label={t('apps.card.setLimits')} tone="primary" icon="tune" />
  ) : (
    <AppStatusChip appId={app.id} />
  );
}
