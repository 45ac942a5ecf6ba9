import {
  applyOpacity,
  darkColors,
  lightColors,
  type ColorToken,
} from '../colors';
import {tones} from '../tones';

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS: ColorToken[] = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'error',
  'onRewardContainer',
  'onSuccessContainer',
  'onCurfewContainer',
];

const TEXT_PAIRS: ColorToken[][] = [
  ...TEXT_TOKENS.flatMap((token): ColorToken[][] => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ...Object.values(tones).flatMap((tone): ColorToken[][] => [
    [tone.onAccent, tone.accent],
    [tone.onContainer, tone.container],
    ['onSurface', tone.container],
  ]),
  ['onParchment', 'parchment'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s colours', (_name, colors) => {
  it('give every text pair a contrast of at least 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) =>
        getContrastRatio(colors[text], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});

describe('applyOpacity', () => {
  it('appends the opacity as two hexadecimal digits', () => {
    expect(applyOpacity('#171936', 0.04)).toBe('#1719360a');
  });
});
