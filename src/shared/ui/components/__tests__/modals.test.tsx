import {act, screen, userEvent} from '@testing-library/react-native';
import {useState} from 'react';
import {DeviceEventEmitter} from 'react-native';
import {
  Button,
  ConfirmDialog,
  FullScreenModal,
  ModalHeader,
  Sheet,
  Text,
  useToast,
} from '..';
import {DarkTheme} from '../../theme';
import {renderWithUi} from './renderWithUi';

jest.useFakeTimers();

function NestedLayers() {
  const [depth, setDepth] = useState(0);
  const showToast = useToast();
  return (
    <>
      <Button label="Open modal" onPress={() => setDepth(1)} />
      {depth >= 1 && (
        <FullScreenModal
          label="Rules"
          onDismiss={() => setDepth(0)}
          header={<ModalHeader title="Rules" onClose={() => setDepth(0)} />}
          footer={
            <Button label="Save" onPress={() => showToast('Could not save')} />
          }>
          <Button label="Open sheet" onPress={() => setDepth(2)} />
          {depth >= 2 && (
            <Sheet
              title="Curfew"
              onDismiss={() => setDepth(1)}
              footer={
                <Button label="Open dialog" onPress={() => setDepth(3)} />
              }>
              <Text>22:00</Text>
            </Sheet>
          )}
        </FullScreenModal>
      )}
      {depth >= 3 && (
        <ConfirmDialog
          title="Delete it?"
          confirmLabel="Delete"
          onConfirm={() => setDepth(0)}
          onDismiss={() => setDepth(2)}
        />
      )}
    </>
  );
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await userEvent.press(screen.getByRole('button', {name}));
  }
}

function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('sheets, dialogs and modals', () => {
  it('hide the screen from screen readers while one is open', async () => {
    renderWithUi(<NestedLayers />);

    await pressButtons('Open modal');

    expect(screen.queryByRole('button', {name: 'Open modal'})).toBeNull();
  });

  it('expose only the topmost layer', async () => {
    renderWithUi(<NestedLayers />);

    await pressButtons('Open modal', 'Open sheet', 'Open dialog');

    expect(screen.getByRole('heading')).toHaveTextContent('Delete it?');
  });

  it('close only the topmost layer on Back', async () => {
    renderWithUi(<NestedLayers />);
    await pressButtons('Open modal', 'Open sheet', 'Open dialog');

    pressBack();

    expect(screen.getByRole('heading')).toHaveTextContent('Curfew');
  });

  it('expose the screen again when all layers close at once', async () => {
    renderWithUi(<NestedLayers />);

    await pressButtons('Open modal', 'Open sheet', 'Open dialog', 'Delete');

    expect(screen.getByRole('button')).toHaveTextContent('Open modal');
  });

  it('keep the dark tokens of the DarkTheme around them', () => {
    renderWithUi(
      <DarkTheme>
        <Sheet title="Well solved">
          <Text>How long?</Text>
        </Sheet>
      </DarkTheme>,
    );

    expect(screen.getByText('How long?')).toHaveStyle({color: '#F6F0E1'});
  });
});

describe('a toast', () => {
  it('is exposed while a modal is open', async () => {
    renderWithUi(<NestedLayers />);

    await pressButtons('Open modal', 'Save');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
  });

  it('disappears after its duration', async () => {
    renderWithUi(<NestedLayers />);
    await pressButtons('Open modal', 'Save');

    act(() => jest.advanceTimersByTime(6000));
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.queryByText('Could not save')).toBeNull();
  });
});
