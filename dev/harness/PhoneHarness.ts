import {createApp, type App} from '../../src/app';
import type {EngineThunk} from '../../src/engine';
import {getSolution, type QuestAnswer} from '../../src/entities/Quest';
import type {RuleEdit} from '../../src/entities/Rule';
import {watchApps} from '../../src/features/AppSelection/model';
import {selectShownBlock} from '../../src/features/Quest/model';
import {saveRule} from '../../src/features/RuleEditing/model';
import type {SimulatedDevice} from '../device';
import {addGold} from './addGold';
import {installApplication} from './installApplication';

/** The real app installed on a simulated device, with shortcuts that go through the engine. */
export class PhoneHarness {
  private readonly getLatestApp: () => App;

  constructor(readonly device: SimulatedDevice) {
    this.getLatestApp = installApplication(device, createApp);
  }

  get app(): App {
    return this.getLatestApp();
  }

  /** Resolves once the thunk and the engine runs that follow it have finished. */
  async dispatch<Result>(thunk: EngineThunk<Promise<Result>>): Promise<Result> {
    const result = await this.app.store.dispatch(thunk);
    await this.device.waitUntilIdle();
    return result;
  }

  async watchApp(packageName: string, rule: RuleEdit = {}): Promise<void> {
    const app = this.device
      .getState()
      .apps.find(candidate => candidate.packageName === packageName);
    if (!app) {
      throw new Error(`Package ${packageName} is not installed`);
    }
    await this.dispatch(watchApps([app]));
    await this.dispatch(saveRule(packageName, rule));
  }

  async grantGold(gold: number): Promise<void> {
    await this.dispatch(addGold(gold));
  }

  /** Opens the app and leaves it in front for `durationMs`. */
  async spendTimeInApp(packageName: string, durationMs: number): Promise<void> {
    await this.device.openApp(packageName);
    await this.device.advanceTime(durationMs);
  }

  /** Returns the right answer to the quest on the overlay. */
  getQuestSolution(): QuestAnswer {
    const quest = selectShownBlock(this.app.store.getState())?.quest;
    if (!quest) {
      throw new Error('The overlay shows no quest');
    }
    return getSolution(quest);
  }
}
