import {useEffect, type ReactElement} from 'react';
import type {StatusBarProps} from 'react-native';
import type {DeviceState} from '../../device';
import {
  getVisibleActivity,
  useLiveMainActivity,
  type PhoneHarness,
} from '../../harness';
import {displaySettings} from '../displaySettings';
import {Observable, useObservable} from '../observable';
import {appStateStatus} from '../standIns/appState';
import type {PhoneLayout} from '../usePhoneLayout';
import {Activity} from './Activity';
import {CoverWindow} from './CoverWindow';
import {ForegroundScreen} from './ForegroundScreen';
import {NoticeBanner} from './NoticeBanner';
import {SystemBars} from './SystemBars';
import {TimePickerDialog} from './TimePickerDialog';

interface PhoneScreenProps {
  harness: PhoneHarness;
  state: DeviceState;
  layout: PhoneLayout;
}

const mainStatusBars = new Observable<StatusBarProps[]>([]);
const overlayStatusBars = new Observable<StatusBarProps[]>([]);

function useDarkStatusIcons(state: DeviceState): boolean {
  const {colorScheme} = useObservable(displaySettings);
  const activity = getVisibleActivity(state);
  const statusBars = useObservable(
    activity === 'overlay' ? overlayStatusBars : mainStatusBars,
  );
  if (state.coverWindow) {
    return false;
  }
  return activity
    ? statusBars.at(-1)?.barStyle === 'dark-content'
    : colorScheme === 'light' && state.foreground.kind !== 'home';
}

/** The windows of the phone, from back to front. */
export function PhoneScreen({
  harness,
  state,
  layout,
}: PhoneScreenProps): ReactElement {
  const {device} = harness;
  const activity = getVisibleActivity(state);
  const hasDarkIcons = useDarkStatusIcons(state);
  const hasMainActivity = useLiveMainActivity(state);

  const status = activity ? 'active' : 'background';
  useEffect(() => appStateStatus.setValue(status), [status]);

  return (
    <>
      {!activity && !state.coverWindow && state.isScreenOn && (
        <ForegroundScreen device={device} state={state} />
      )}
      {hasMainActivity && (
        <Activity
          key={state.processId}
          testId="main-activity"
          Root={harness.app.MainRoot}
          isVisible={activity === 'main'}
          layout={layout}
          statusBarStack={mainStatusBars}
        />
      )}
      {activity === 'overlay' && (
        <Activity
          testId="overlay-activity"
          Root={harness.app.OverlayRoot}
          isVisible
          layout={layout}
          statusBarStack={overlayStatusBars}
        />
      )}
      {state.timePicker && (
        <TimePickerDialog
          {...state.timePicker}
          onAnswer={time => device.answerTimePicker(time)}
        />
      )}
      {state.coverWindow && (
        <CoverWindow
          text={state.coverWindow}
          onTap={button => device.tapCoverWindowButton(button)}
        />
      )}
      {state.notice && (
        <NoticeBanner
          notice={state.notice}
          isHidden={activity !== null || state.foreground.kind === 'settings'}
          onOpen={() => device.openMainActivity()}
        />
      )}
      <SystemBars state={state} hasDarkIcons={hasDarkIcons} />
      {!state.isScreenOn && (
        <div className="system">
          <button
            className="layer centered screen-off"
            onClick={() => device.turnScreenOn()}>
            Tap to wake
          </button>
        </div>
      )}
    </>
  );
}
