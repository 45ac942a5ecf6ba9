import {formatAppNames} from '../ui/formatAppNames';

describe('formatAppNames', () => {
  it.each([
    [['Video'], 'Video'],
    [['Video', 'Chat', 'Game'], 'Video, Chat and Game'],
    [['Video', 'Chat', 'Game', 'Notes'], 'Video, Chat and 2 other apps'],
  ])('formats %j as "%s"', (labels, expectedText) => {
    expect(formatAppNames(labels)).toBe(expectedText);
  });

  it('keeps interpolation syntax in a label as text', () => {
    expect(formatAppNames(['{{last}}', '$t(common.save)'])).toBe(
      '{{last}} and $t(common.save)',
    );
  });
});
