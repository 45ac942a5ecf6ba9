import type {JSHandle, Locator, Page} from '@playwright/test';
import type {PreviewSetup} from '../preview/currentPhone';
import type {PreviewHandle} from '../preview/previewHandle';

const QUIET_PERIOD_MS = 200;
const IDLE_TIMEOUT_MS = 3000;

/** Drives the preview from Playwright, for the browser tests and the screenshots. */
export class PreviewDriver {
  /** Our main activity. */
  readonly app: Locator;
  /** Our overlay activity. */
  readonly overlay: Locator;
  /** The whole simulated screen: home screen, other apps, system pages and dialogs too. */
  readonly screen: Locator;

  private constructor(
    readonly page: Page,
    private readonly handle: JSHandle<PreviewHandle>,
    private readonly consoleProblems: string[],
  ) {
    this.app = page.getByTestId('main-activity');
    this.overlay = page.getByTestId('overlay-activity');
    this.screen = page.getByTestId('phone-screen');
  }

  /** Opens the preview on a fresh install, with virtual time frozen. */
  static async openPreview(page: Page): Promise<PreviewDriver> {
    const consoleProblems: string[] = [];
    page.on('pageerror', error => consoleProblems.push(String(error.stack)));
    page.on('console', message => {
      if (message.type() === 'error' || message.type() === 'warning') {
        consoleProblems.push(message.text());
      }
    });
    await page.goto('/');
    const handle = await page.evaluateHandle(() => window.previewReady);
    const driver = new PreviewDriver(page, handle, consoleProblems);
    await driver.runInPage(preview => preview.setTimeFrozen(true));
    return driver;
  }

  /** Runs `callback` in the browser. It cannot use outer variables: pass them as `argument`. */
  runInPage<Result, Argument = undefined>(
    callback: (
      preview: PreviewHandle,
      argument: Argument,
    ) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    return this.handle.evaluate<Result, unknown>(
      callback as (preview: PreviewHandle, argument: unknown) => Result,
      argument,
    );
  }

  /** Replaces the phone, with no reload. */
  startPhone(setup: PreviewSetup = {}): Promise<void> {
    return this.runInPage(({startPhone}, value) => startPhone(value), setup);
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.runInPage(
      ({device}, value) => device.advanceTime(value),
      durationMs,
    );
  }

  /** Opens the app and leaves it in front for `durationMs`. */
  async spendTimeInApp(packageName: string, durationMs: number): Promise<void> {
    await this.runInPage(
      ({device}, value) => device.openApp(value),
      packageName,
    );
    await this.advanceTime(durationMs);
  }

  pressBack(): Promise<void> {
    return this.runInPage(({pressBack}) => pressBack());
  }

  /**
   * Waits until a layer that has just opened takes touches. An earlier click is retried, and each
   * retry scrolls its target to another position.
   */
  waitForLayer(name: string): Promise<void> {
    return this.app.getByRole('dialog', {name}).hover();
  }

  /** Returns the console errors, warnings and page errors since the last call. */
  takeConsoleProblems(): string[] {
    return this.consoleProblems.splice(0);
  }

  /** Waits until the DOM stops changing. An endless animation ends the wait after a timeout. */
  async waitUntilIdle(): Promise<void> {
    await this.page.evaluate(
      async ([quietPeriodMs, timeoutMs]) => {
        const startedAt = performance.now();
        let changedAt = startedAt;
        const observer = new MutationObserver(() => {
          changedAt = performance.now();
        });
        observer.observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        // Frames are counted too, because a busy machine can go a whole period without one.
        let frameCount = 0;
        while (
          frameCount++ < 4 ||
          (performance.now() - changedAt < quietPeriodMs &&
            performance.now() - startedAt < timeoutMs)
        ) {
          await new Promise(requestAnimationFrame);
        }
        observer.disconnect();
      },
      [QUIET_PERIOD_MS, IDLE_TIMEOUT_MS] as const,
    );
  }
}
