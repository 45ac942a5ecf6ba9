import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PermissionStatusChip} from '../../../features/Permissions';
import {useAppSelector} from '../../../shared/hooks';
import {Card, ListRow, spacing} from '../../../shared/ui';
import {OverlayPermissionArt} from '../../../shared/ui/art';
import {styles} from '../styles';
import {PermissionStep} from './PermissionStep';

export function OverlayStep({
  onContinue,
}: {
  onContinue: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const permissions = useAppSelector(state => state.permissions);
  return (
    <PermissionStep
      stepNumber={3}
      permission="overlay"
      figure={<OverlayPermissionArt />}
      onContinue={onContinue}>
      <Card padding={spacing.sm}>
        {(['usage', 'overlay'] as const).map(permission => (
          <ListRow
            key={permission}
            accessible
            title={t(`permissions.names.${permission}`)}
            trailing={
              <PermissionStatusChip isGranted={permissions[permission]} />
            }
            style={styles.compactRow}
          />
        ))}
      </Card>
    </PermissionStep>
  );
}
