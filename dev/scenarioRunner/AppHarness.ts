import {createCore, type Core} from '../../src/app/createCore';
import type {EngineThunk} from '../../src/engine';
import {completeOnboarding} from '../../src/features/Preferences/model';
import {SimulatedDevice} from '../device';

type DeviceOptions = ConstructorParameters<typeof SimulatedDevice>[0];

/** The real store and engine on a simulated phone, with no React tree. */
export class AppHarness {
  readonly device: SimulatedDevice;
  saveErrorCount = 0;

  private latestCore: Core | null = null;

  /** `onProcessStart` gets each new core before it has loaded its state. */
  constructor(options: DeviceOptions, onProcessStart?: (core: Core) => void) {
    this.device = new SimulatedDevice(options);
    this.device.installApplication(services => {
      this.latestCore = createCore(services);
      this.latestCore.engine.events.on('saveFailed', () => {
        this.saveErrorCount += 1;
      });
      onProcessStart?.(this.latestCore);
    });
  }

  /** The core of the running process, or of the last one while it is dead. */
  get core(): Core {
    if (!this.latestCore) {
      throw new Error('The process has not started');
    }
    return this.latestCore;
  }

  getState(): RootState {
    return this.core.store.getState();
  }

  /** Starts the process with onboarding done and `gold` in the wallet. */
  async startOnboarded(gold: number = 0): Promise<void> {
    await this.device.restartProcess();
    await this.dispatchThunk(completeOnboarding());
    if (gold > 0) {
      await this.dispatchThunk((_dispatch, _getState, engine) =>
        engine.runEdit(state => ({...state, wallet: {...state.wallet, gold}})),
      );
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
