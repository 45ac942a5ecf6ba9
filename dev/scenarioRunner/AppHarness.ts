import {createCore, type Core} from '../../src/app/createCore';
import type {EngineThunk} from '../../src/engine';
import {completeOnboarding} from '../../src/features/Preferences/model';
import {SimulatedDevice, type SimulatedDeviceOptions} from '../device';
import {addGold} from '../harness/addGold';
import {installApplication} from '../harness/installApplication';

/** The real store and engine on a simulated phone, with no React tree. */
export class AppHarness {
  readonly device: SimulatedDevice;
  saveErrorCount = 0;

  private readonly getLatestCore: () => Core;

  /** `onProcessStart` gets each new core before it has loaded its state. */
  constructor(
    options: SimulatedDeviceOptions,
    onProcessStart?: (core: Core) => void,
  ) {
    this.device = new SimulatedDevice(options);
    this.getLatestCore = installApplication(this.device, services => {
      const core = createCore(services);
      core.engine.events.on('saveFailed', () => {
        this.saveErrorCount += 1;
      });
      onProcessStart?.(core);
      return core;
    });
  }

  get core(): Core {
    return this.getLatestCore();
  }

  getState(): RootState {
    return this.core.store.getState();
  }

  /** Starts the process with onboarding done and `gold` in the wallet. */
  async startOnboarded(gold: number = 0): Promise<void> {
    await this.device.restartProcess();
    await this.dispatchThunk(completeOnboarding());
    if (gold > 0) {
      await this.dispatchThunk(addGold(gold));
    }
  }

  /** Does nothing while the process is dead, since it then has no screen to tap. */
  async dispatchThunk(thunk: EngineThunk<unknown>): Promise<void> {
    if (this.device.getState().processId !== null) {
      this.core.store.dispatch(thunk);
      await this.device.waitUntilIdle();
    }
  }
}
