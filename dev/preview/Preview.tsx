import {useState, useSyncExternalStore, type ReactElement} from 'react';
import {pressBack, type PhoneHarness} from '../harness';
import {displaySettings} from './displaySettings';
import {Icon} from './Icon';
import {useObservable} from './observable';
import {Panel} from './panel/Panel';
import {PhoneFrame} from './phone/PhoneFrame';
import {PhoneScreen} from './phone/PhoneScreen';
import {emitBackPress} from './standIns/backHandler';
import {usePhoneLayout} from './usePhoneLayout';

interface PreviewProps {
  harness: PhoneHarness;
  /** Differs for each phone, so that a new one starts with no React state. */
  phoneId: number;
}

export function Preview({harness, phoneId}: PreviewProps): ReactElement {
  const {device} = harness;
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const {colorScheme} = useObservable(displaySettings);
  const layout = usePhoneLayout();
  const [isPanelOpen, setPanelOpen] = useState(false);

  return (
    <div
      className={layout.isFullWindow ? 'preview full-window' : 'preview'}
      data-theme={colorScheme}>
      <main className="stage">
        <PhoneFrame layout={layout}>
          <PhoneScreen
            key={phoneId}
            harness={harness}
            state={state}
            layout={layout}
          />
        </PhoneFrame>
        <nav className="system navigation">
          <button
            aria-label="System back"
            onClick={() => pressBack(device, emitBackPress)}>
            <Icon name="chevron-left" />
            <span className="label">Back</span>
          </button>
          <button
            aria-label="System home"
            className="home"
            onClick={() => device.navigateHome()}>
            <Icon name="circle-outline" />
            <span className="label">Home</span>
          </button>
          {layout.isFullWindow && (
            <button
              aria-label="Simulator panel"
              aria-expanded={isPanelOpen}
              onClick={() => setPanelOpen(!isPanelOpen)}>
              <Icon name="tune" />
            </button>
          )}
        </nav>
      </main>
      {(isPanelOpen || !layout.isFullWindow) && (
        <Panel
          harness={harness}
          state={state}
          canRotate={!layout.isFullWindow}
        />
      )}
    </div>
  );
}
