import {useState, type ReactElement} from 'react';
import type {SettingsPage} from '../../device';
import type {DeviceProps} from '../deviceProps';
import {Icon} from '../Icon';
import {Switch} from '../Switch';
import {OwnAppIcon} from './AppIcon';
import {SystemPage} from './SystemPage';

const PAGE_TEXT = {
  usage: {
    title: 'Usage access',
    switchLabel: 'Permit usage access',
    description: 'The app can see which other apps you use, and for how long.',
  },
  overlay: {
    title: 'Display over other apps',
    switchLabel: 'Allow display over other apps',
    description: 'The app can appear on top of the app that you are using.',
  },
  battery: {
    title: 'Battery optimisation',
    switchLabel: 'Don’t optimise',
    description: 'The app can keep running in the background.',
  },
};

type SettingProps = DeviceProps & {page: SettingsPage};

function Setting({device, state, page}: SettingProps): ReactElement {
  // The app cannot read the battery setting, so the simulated device has none.
  const [isBatteryExempt, setBatteryExempt] = useState(false);
  const {switchLabel, description} = PAGE_TEXT[page];
  return (
    <>
      {page === 'battery' ? (
        <Switch
          label={switchLabel}
          isOn={isBatteryExempt}
          onChange={setBatteryExempt}
        />
      ) : (
        <Switch
          label={switchLabel}
          isOn={state.permissions[page]}
          onChange={isOn => device.setPermission(page, isOn)}
        />
      )}
      <p>{description}</p>
    </>
  );
}

function OwnAppRow(): ReactElement {
  return (
    <div className="page-row">
      <OwnAppIcon />
      Blocker Quests
    </div>
  );
}

/** The page that our app opens. */
export function SettingsPageScreen(props: SettingProps): ReactElement {
  return (
    <SystemPage>
      <button
        className="page-row up-button"
        aria-label="Navigate up"
        onClick={() => props.device.openMainActivity()}>
        <Icon name="arrow-left" />
      </button>
      <h1>{PAGE_TEXT[props.page].title}</h1>
      <OwnAppRow />
      <Setting {...props} />
    </SystemPage>
  );
}

/** The Settings app, opened from the home screen. */
export function SettingsAppScreen(props: DeviceProps): ReactElement {
  return (
    <SystemPage>
      <h1>Special app access</h1>
      <OwnAppRow />
      <Setting {...props} page="usage" />
      <Setting {...props} page="overlay" />
    </SystemPage>
  );
}
