import type {ReactElement} from 'react';
import type {PendingChange} from '../../../entities/PendingChange';
import {useAppSelector} from '../../../shared/hooks';
import {AppIcon, Icon} from '../../../shared/ui';

export function ChangeIcon({
  change,
  label,
}: {
  change: PendingChange;
  label: string;
}): ReactElement {
  const iconUri = useAppSelector(state =>
    change.appId === null
      ? null
      : (state.watchedApps[change.appId]?.iconUri ?? null),
  );
  switch (change.kind) {
    case 'delayShorten':
      return <Icon name="script-text" color="primary" />;
    case 'erase':
      return <Icon name="trash-can-outline" color="error" />;
    default:
      return <AppIcon uri={iconUri} label={label} size={24} />;
  }
}
