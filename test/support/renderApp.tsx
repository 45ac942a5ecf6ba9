import {act, render, userEvent} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter} from 'react-native';
import type {ReactTestInstance} from 'react-test-renderer';
import type {SimulatedDevice} from '../../dev/device';
import {
  createHarness,
  pressBack,
  type PhoneHarness,
  type PhoneSetup,
} from '../../dev/harness';
import type {EngineThunk} from '../../src/engine';
import {PhoneRoots} from './PhoneRoots';

/** Long enough for a sheet, a dialog or a screen to finish opening or closing. */
const ANIMATION_DURATION_MS = 500;

/** Jest's timers follow only the end of a long wait: a day of animation frames would take minutes. */
const MAX_TIMER_ADVANCE_MS = 10_000;

/** React commits between steps, so a timer that an effect sets can fire in the next one. */
const TIMER_STEP_MS = 100;

/** Returns whether a listener handled the press. React Native calls `exitApp` when none does. */
function emitBackPress(): boolean {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  DeviceEventEmitter.emit('hardwareBackPress');
  const isHandled = exitApp.mock.calls.length === 0;
  exitApp.mockRestore();
  return isHandled;
}

/** The user's side of a rendered app. Each action resolves once the engine and the screen are idle. */
export class TestPhone {
  private readonly user = userEvent.setup();

  constructor(readonly harness: PhoneHarness) {}

  /** For reading. Change the device inside `runAction`. */
  get device(): SimulatedDevice {
    return this.harness.device;
  }

  getState(): RootState {
    return this.harness.app.store.getState();
  }

  /** Runs `action` in `act`. Animations then finish, while the device's clock stands still. */
  async runAction(action: (harness: PhoneHarness) => unknown): Promise<void> {
    await act(async () => {
      await action(this.harness);
    });
    await this.finishAnimations();
  }

  async press(element: ReactTestInstance): Promise<void> {
    await this.user.press(element);
    await this.finishAnimations();
  }

  /** Replaces the field's text. */
  async typeText(field: ReactTestInstance, text: string): Promise<void> {
    await this.user.clear(field);
    await this.user.type(field, text);
  }

  pressBack(): Promise<void> {
    return this.runAction(({device}) => pressBack(device, emitBackPress));
  }

  dispatch(thunk: EngineThunk<Promise<unknown>>): Promise<void> {
    return this.runAction(harness => harness.dispatch(thunk));
  }

  navigateHome(): Promise<void> {
    return this.runAction(({device}) => device.navigateHome());
  }

  openMainActivity(): Promise<void> {
    return this.runAction(({device}) => device.openMainActivity());
  }

  /** Opens the app and leaves it in front for `durationMs`. */
  async spendTimeInApp(packageName: string, durationMs: number): Promise<void> {
    await act(() => this.device.openApp(packageName));
    await this.advanceTime(durationMs);
    await this.finishAnimations();
  }

  /** Cheaper than `advanceTime` for days: with the screen on, the engine runs every minute. */
  returnAfterScreenOff(durationMs: number): Promise<void> {
    return this.runAction(async ({device}) => {
      await device.turnScreenOff();
      await device.advanceTime(durationMs);
      await device.openMainActivity();
    });
  }

  /** Advances the device's virtual time and Jest's timers together. */
  async advanceTime(durationMs: number): Promise<void> {
    const timerMs = Math.min(durationMs, MAX_TIMER_ADVANCE_MS);
    await act(() => this.device.advanceTime(durationMs - timerMs));
    await advanceTimers(timerMs, stepMs => this.device.advanceTime(stepMs));
  }

  finishAnimations(): Promise<void> {
    return advanceTimers(ANIMATION_DURATION_MS, () =>
      this.device.waitUntilIdle(),
    );
  }
}

async function advanceTimers(
  durationMs: number,
  runDeviceStep: (stepMs: number) => Promise<void>,
): Promise<void> {
  for (
    let remainingMs = durationMs;
    remainingMs > 0;
    remainingMs -= TIMER_STEP_MS
  ) {
    const stepMs = Math.min(remainingMs, TIMER_STEP_MS);
    await act(async () => {
      await runDeviceStep(stepMs);
      jest.advanceTimersByTime(stepMs);
    });
  }
}

/** Renders the real app on a simulated device, with its main activity in front and Jest's timers faked. */
export async function renderApp(setup: PhoneSetup = {}): Promise<TestPhone> {
  jest.useFakeTimers();
  const phone = new TestPhone(await createHarness(setup));
  render(<PhoneRoots harness={phone.harness} />);
  await phone.finishAnimations();
  return phone;
}
