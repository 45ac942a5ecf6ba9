import {render, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {IllustratedList, IllustratedScreen, Knight} from '..';
import {Text} from '../../components';
import {DisplayContext} from '../../display';
import {ThemeProvider} from '../../theme';
import {getDrawnFileNames} from './getDrawnFileNames';

function renderWithFontScale(element: ReactElement, fontScale: number) {
  render(
    <DisplayContext value={{colorScheme: 'light', fontScale}}>
      <ThemeProvider>{element}</ThemeProvider>
    </DisplayContext>,
  );
}

describe('IllustratedScreen', () => {
  const settingsScreen = (
    <IllustratedScreen title="Settings" figure={<Knight pose="rest" />}>
      <Text>Usage access</Text>
    </IllustratedScreen>
  );

  it('exposes the title as a heading', () => {
    renderWithFontScale(settingsScreen, 1);

    expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
  });

  it('draws the figure at the default font scale', () => {
    renderWithFontScale(settingsScreen, 1);

    expect(getDrawnFileNames(/^knight-/)).toEqual(['knight-rest']);
  });

  it('omits the figure when large text needs its width', () => {
    renderWithFontScale(settingsScreen, 2);

    expect(getDrawnFileNames(/^knight-/)).toEqual([]);
  });
});

describe('IllustratedList', () => {
  it('renders only the first items of a long list', () => {
    const labels = Array.from({length: 200}, (_, index) => `App ${index}`);

    renderWithFontScale(
      <IllustratedList
        items={labels}
        getItemKey={label => label}
        renderItem={label => <Text>{label}</Text>}
      />,
      1,
    );

    expect(screen.getAllByText(/^App /)).toHaveLength(10);
  });
});
