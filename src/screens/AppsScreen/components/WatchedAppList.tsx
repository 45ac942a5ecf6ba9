import {memo, useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EquippedKnight} from '../../../entities/KeepItem/ui';
import {selectHasAllPermissions} from '../../../entities/Permission';
import {GoldTodayChip} from '../../../entities/Wallet/ui';
import {selectWatchedApps, type WatchedApp} from '../../../entities/WatchedApp';
import {ManualLockCountdown} from '../../../features/LockNow';
import {PermissionBanner} from '../../../features/Permissions';
import {useAppSelector} from '../../../shared/hooks';
import {HeaderChip, InlineButton, SectionHeader} from '../../../shared/ui';
import {HEADER_HEIGHTS, IllustratedList, Knight} from '../../../shared/ui/art';
import type {ModalRoute} from '../lib/modalRoute';
import {AppCard} from './AppCard';
import {TodayTotal} from './TodayTotal';

/** The width of the two header chips side by side, in dp. */
const HEADER_ACTIONS_WIDTH = 216;

interface WatchedAppListProps {
  onOpenModal: (route: ModalRoute) => void;
}

function getAppKey(app: WatchedApp): string {
  return app.id;
}

export const WatchedAppList = memo(function WatchedAppListContent({
  onOpenModal,
}: WatchedAppListProps): ReactElement {
  const {t} = useTranslation();
  const apps = useAppSelector(selectWatchedApps);
  const hasAllPermissions = useAppSelector(selectHasAllPermissions);
  const openEditor = useCallback(
    (appId: string) => onOpenModal({name: 'ruleEditor', appId}),
    [onOpenModal],
  );
  const renderCard = useCallback(
    (app: WatchedApp) => <AppCard app={app} onEdit={openEditor} />,
    [openEditor],
  );

  return (
    <IllustratedList
      title={t('apps.title')}
      headerHeight={HEADER_HEIGHTS.apps}
      minTextWidth={HEADER_ACTIONS_WIDTH}
      trailing={<GoldTodayChip />}
      figure={hasAllPermissions ? <EquippedKnight /> : <Knight pose="rest" />}
      headerContent={<TodayTotal />}
      headerActions={
        <>
          <ManualLockCountdown />
          <HeaderChip
            label={t('lockNow.title')}
            icon="lock"
            onPress={() => onOpenModal({name: 'lockNow'})}
          />
          <HeaderChip
            label={t('apps.history')}
            icon="chart-bar"
            onPress={() => onOpenModal({name: 'history'})}
          />
        </>
      }
      items={apps}
      getItemKey={getAppKey}
      renderItem={renderCard}>
      <PermissionBanner />
      <SectionHeader
        title={t('apps.watchedApps')}
        variant="titleLarge"
        trailing={
          <InlineButton
            label={t('apps.addApps')}
            icon="plus"
            variant={hasAllPermissions ? 'primary' : 'tonal'}
            onPress={() => onOpenModal({name: 'appPicker'})}
          />
        }
      />
    </IllustratedList>
  );
});
