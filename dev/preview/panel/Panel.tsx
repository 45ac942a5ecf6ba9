import type {ReactElement} from 'react';
import type {DeviceState} from '../../device';
import type {PhoneHarness} from '../../harness';
import {DataSection} from './DataSection';
import {DisplaySection} from './DisplaySection';
import {PhoneSection} from './PhoneSection';
import {TimeSection} from './TimeSection';

interface PanelProps {
  harness: PhoneHarness;
  state: DeviceState;
  /** False when the window's own shape sets the orientation. */
  canRotate: boolean;
}

export function Panel({harness, state, canRotate}: PanelProps): ReactElement {
  return (
    <aside className="panel" aria-label="Simulator">
      <header>
        <h1>Blocker Quests</h1>
        <p>
          The real app on a simulated phone. Set a limit, go Home, open that app
          and advance the time.
        </p>
      </header>
      <DataSection
        harness={harness}
        isProcessRunning={state.processId !== null}
      />
      <TimeSection device={harness.device} state={state} />
      <PhoneSection device={harness.device} state={state} />
      <DisplaySection canRotate={canRotate} />
    </aside>
  );
}
