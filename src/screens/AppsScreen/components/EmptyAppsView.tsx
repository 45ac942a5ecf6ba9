import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PermissionBanner} from '../../../features/Permissions';
import {selectHasAllPermissions} from '../../../entities/Permission';
import {useAppSelector} from '../../../shared/hooks';
import {Button, EmptyState, useLayout} from '../../../shared/ui';
import {
  HEADER_HEIGHTS,
  IllustratedScreen,
  Knight,
} from '../../../shared/ui/art';

/** The height that the permission banner takes from the header, so that the button stays in view. */
const BANNER_HEIGHT = 108;

export function EmptyAppsView({
  onAddApps,
}: {
  onAddApps: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {isNarrow} = useLayout();
  const hasAllPermissions = useAppSelector(selectHasAllPermissions);

  return (
    <IllustratedScreen
      title={t('apps.title')}
      headerHeight={
        HEADER_HEIGHTS.empty - (hasAllPermissions ? 0 : BANNER_HEIGHT)
      }
      centerFigure={<Knight pose="rest" />}>
      <PermissionBanner />
      <EmptyState
        title={t('apps.empty.title')}
        titleVariant={isNarrow ? 'titleLarge' : 'headlineMedium'}
        message={t('apps.empty.message')}
        action={
          <Button
            label={t('apps.addApps')}
            icon="plus"
            onPress={onAddApps}
            style={styles.button}
          />
        }
      />
    </IllustratedScreen>
  );
}

const styles = StyleSheet.create({button: {minWidth: 200}});
