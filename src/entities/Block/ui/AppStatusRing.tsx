import type {ReactElement} from 'react';
import {useAppSelector} from '../../../shared/hooks';
import {AppIcon, ProgressRing, tones} from '../../../shared/ui';
import {selectTodayUsedMin} from '../../DailyUsage';
import {selectRule} from '../../Rule';
import {selectAppStatus} from '../model/appStatus';
import type {BlockState} from '../model/blockState';
import {STATUS_APPEARANCES} from './statusAppearance';

const DIMENSIONS = {
  card: {ringSize: 64, strokeWidth: 5, iconSize: 44},
  editor: {ringSize: 96, strokeWidth: 7, iconSize: 68},
};

interface AppStatusRingProps {
  appId: string;
  size: keyof typeof DIMENSIONS;
}

function selectCapProgress(state: BlockState, appId: string): number {
  const {dailyCapMin} = selectRule(state, appId);
  return dailyCapMin === null
    ? 0
    : selectTodayUsedMin(state, appId) / dailyCapMin;
}

/** The app's icon in a ring that shows today's use against the daily cap, coloured by status. */
export function AppStatusRing({appId, size}: AppStatusRingProps): ReactElement {
  const app = useAppSelector(state => state.watchedApps[appId]);
  const status = useAppSelector(state => selectAppStatus(state, appId));
  const progress = useAppSelector(state => selectCapProgress(state, appId));
  const {ringSize, strokeWidth, iconSize} = DIMENSIONS[size];

  return (
    <ProgressRing
      size={ringSize}
      strokeWidth={strokeWidth}
      progress={progress}
      color={tones[STATUS_APPEARANCES[status].tone].accent}>
      {app && <AppIcon uri={app.iconUri} label={app.label} size={iconSize} />}
    </ProgressRing>
  );
}
