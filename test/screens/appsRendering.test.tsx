import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import type {ReactTestInstance} from 'react-test-renderer';
import {createHarness} from '../../dev/harness';
import {RootProviders} from '../../src/app/providers/RootProviders';
import {selectWatchedApps} from '../../src/entities/WatchedApp';
import {lockApps} from '../../src/features/LockNow';
import {saveRule} from '../../src/features/RuleEditing';
import {AppCard} from '../../src/screens/AppsScreen/components/AppCard';
import {MINUTE_MS, SECOND_MS} from '../../src/shared/lib/time';
import {PhoneDisplayProvider} from '../../src/shared/ui/display';
import {createWatchedAppsSetup} from '../support/createApps';
import {renderApp, type TestPhone} from '../support/renderApp';

const FIRST_APP = 'com.example.app1';

/** Renders each card in its own Profiler, and collects the ids of those that update. */
async function renderProfiledCards(appCount: number) {
  jest.useFakeTimers();
  const harness = await createHarness(createWatchedAppsSetup(appCount));
  const updatedAppIds = new Set<string>();
  render(
    <PhoneDisplayProvider>
      <RootProviders core={harness.app}>
        {selectWatchedApps(harness.app.store.getState()).map(app => (
          <Profiler
            key={app.id}
            id={app.id}
            onRender={id => updatedAppIds.add(id)}>
            <AppCard app={app} onEdit={jest.fn()} />
          </Profiler>
        ))}
      </RootProviders>
    </PhoneDisplayProvider>,
  );
  await act(() => harness.device.waitUntilIdle());
  updatedAppIds.clear();
  return {harness, updatedAppIds};
}

function listHostElements(root: ReactTestInstance) {
  return root.findAll(element => typeof element.type === 'string');
}

/** A host element gets a new props object each time it is rendered. */
async function findRenderedElements(
  phone: TestPhone,
  action: () => Promise<void>,
) {
  const mainRoot = screen.UNSAFE_getByType(phone.harness.app.MainRoot);
  const previousProps = new Set(
    listHostElements(mainRoot).map(element => element.props),
  );
  await action();
  return listHostElements(mainRoot).filter(
    element => !previousProps.has(element.props),
  );
}

describe('an engine run', () => {
  it.each([1, 50])(
    're-renders only the used app’s card, of %i',
    async appCount => {
      const {harness, updatedAppIds} = await renderProfiledCards(appCount);

      await act(() => harness.spendTimeInApp(FIRST_APP, 2 * MINUTE_MS));

      expect([...updatedAppIds]).toEqual([FIRST_APP]);
    },
  );

  it('re-renders no card until a whole minute has been used', async () => {
    const {harness, updatedAppIds} = await renderProfiledCards(3);

    await act(() => harness.spendTimeInApp(FIRST_APP, 50 * SECOND_MS));

    expect([...updatedAppIds]).toEqual([]);
  });

  it('re-renders only the card that gains a pending change', async () => {
    const {harness, updatedAppIds} = await renderProfiledCards(3);

    await act(() => harness.dispatch(saveRule(FIRST_APP, {dailyCapMin: 60})));

    expect([...updatedAppIds]).toEqual([FIRST_APP]);
  });

  it('does not redraw the art', async () => {
    const phone = await renderApp(createWatchedAppsSetup(3));
    const knight = screen.getByTestId('knight-guard-body', {
      includeHiddenElements: true,
    });

    const renderedElements = await findRenderedElements(phone, () =>
      phone.runAction(harness =>
        harness.spendTimeInApp(FIRST_APP, 2 * MINUTE_MS),
      ),
    );

    expect(renderedElements.length).toBeGreaterThan(0);
    expect(renderedElements.includes(knight)).toBe(false);
  });
});

describe('the Lock now countdown', () => {
  async function renderRunningLock() {
    const phone = await renderApp(createWatchedAppsSetup(3));
    await phone.dispatch(lockApps([FIRST_APP], 25));
    return phone;
  }

  it('re-renders only itself', async () => {
    const phone = await renderRunningLock();

    const renderedElements = await findRenderedElements(phone, () =>
      phone.advanceTime(6 * SECOND_MS),
    );

    const timerElements = listHostElements(screen.getByRole('timer'));
    const otherElements = renderedElements.filter(
      element => !timerElements.includes(element),
    );
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(otherElements.map(element => element.type)).toEqual([]);
  });

  it('stops while another tab is selected', async () => {
    const phone = await renderRunningLock();
    await phone.press(screen.getByText('Keep'));

    await phone.advanceTime(6 * SECOND_MS);

    expect(
      screen.getByLabelText('25:00', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });
});
