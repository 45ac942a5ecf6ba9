import {
  getFigureSize,
  getHeaderHeight,
} from '../IllustratedScreen/headerLayout';

describe('getHeaderHeight', () => {
  it('keeps the full height in portrait', () => {
    expect(getHeaderHeight(304, {height: 844, isLandscape: false})).toBe(304);
  });

  it('lowers the header in landscape', () => {
    expect(getHeaderHeight(304, {height: 390, isLandscape: true})).toBe(195);
  });

  it('leaves 45% of a short window to the panel', () => {
    expect(getHeaderHeight(452, {height: 600, isLandscape: false})).toBe(330);
  });
});

describe('getFigureSize', () => {
  it('shrinks the figure to the width that the text leaves', () => {
    expect(getFigureSize(100, 196)).toBe(108);
  });

  it('returns 0 when the figure would be too small to read', () => {
    expect(getFigureSize(40, 196)).toBe(0);
  });
});
