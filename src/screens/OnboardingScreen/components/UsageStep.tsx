import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../shared/hooks';
import {Callout, Card, Icon, ListRow, spacing} from '../../../shared/ui';
import {UsagePermissionArt} from '../../../shared/ui/art';
import {styles} from '../styles';
import {PermissionStep} from './PermissionStep';

export function UsageStep({
  onContinue,
}: {
  onContinue: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const isGranted = useAppSelector(state => state.permissions.usage);
  return (
    <PermissionStep
      stepNumber={2}
      permission="usage"
      figure={<UsagePermissionArt />}
      onContinue={onContinue}>
      <Card padding={spacing.sm}>
        <ListRow
          title={t('onboarding.usage.visibleData')}
          leading={<Icon name="check-circle" color="success" />}
          style={styles.compactRow}
        />
        <ListRow
          title={t('onboarding.usage.hiddenData')}
          icon="eye-off"
          style={styles.compactRow}
        />
      </Card>
      {isGranted && (
        <Callout
          role="status"
          tone="success"
          icon="shield-check"
          title={t('onboarding.usage.granted')}
        />
      )}
    </PermissionStep>
  );
}
