import {
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import {Knight} from '..';
import {getDrawnFileNames} from './getDrawnFileNames';

describe('Knight', () => {
  it('stands guard with the default arms when none are equipped', () => {
    render(<Knight pose="guard" weaponId={null} shieldId={null} />);

    expect(getDrawnFileNames(/^(knight|arm)-/)).toEqual([
      'knight-guard-body',
      'knight-guard-weapon',
      'knight-guard-shield',
      'knight-guard-hands',
    ]);
  });

  it('draws equipped arms instead of the defaults, under the hands', () => {
    render(<Knight pose="guard" weaponId="halberd" shieldId="sun-shield" />);

    expect(getDrawnFileNames(/^(knight|arm)-/)).toEqual([
      'knight-guard-body',
      'arm-halberd',
      'arm-sun-shield',
      'knight-guard-hands',
    ]);
  });

  it('draws no arms in another pose', () => {
    render(<Knight pose="rest" weaponId="halberd" shieldId="sun-shield" />);

    expect(getDrawnFileNames(/^(knight|arm)-/)).toEqual(['knight-rest']);
  });

  it('is hidden from screen readers', () => {
    render(<Knight pose="halt" />);

    const drawing = screen.getByTestId('knight-halt', {
      includeHiddenElements: true,
    });
    expect(isHiddenFromAccessibility(drawing)).toBe(true);
  });
});
