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

/** With a shorter window, large text or the permission banner, the tall header would push the button out of view. */
const MIN_HEIGHT_FOR_TALL_HEADER = 760;

export function EmptyAppsView({
  onAddApps,
}: {
  onAddApps: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {height, isLandscape, isLargeText} = useLayout();
  const hasAllPermissions = useAppSelector(selectHasAllPermissions);
  const hasTallHeader =
    hasAllPermissions && !isLargeText && height >= MIN_HEIGHT_FOR_TALL_HEADER;

  const shortHeaderHeight = isLargeText
    ? HEADER_HEIGHTS.default
    : HEADER_HEIGHTS.apps;

  return (
    <IllustratedScreen
      title={t('apps.title')}
      headerHeight={hasTallHeader ? HEADER_HEIGHTS.empty : shortHeaderHeight}
      centerFigure={<Knight pose="rest" />}>
      <PermissionBanner />
      <EmptyState
        title={t('apps.empty.title')}
        titleVariant={hasTallHeader ? 'headlineMedium' : 'titleLarge'}
        style={isLandscape && styles.row}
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

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 0},
  button: {minWidth: 200},
});
