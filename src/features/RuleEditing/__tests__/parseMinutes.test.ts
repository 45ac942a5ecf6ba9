import {parseMinutes} from '../model/ruleForm';

describe('parseMinutes', () => {
  it.each([
    ['1', 1],
    ['240', 240],
    ['  15 ', 15],
    ['007', 7],
    ['　３０', 30],
  ])('reads %j as %i', (text, expectedMinutes) => {
    expect(parseMinutes(text, 240)).toBe(expectedMinutes);
  });

  it.each([
    '',
    ' ',
    '0',
    '241',
    '-5',
    '+5',
    '1.5',
    '1,5',
    '15.0',
    '1 5',
    '1e2',
    '0x10',
    '2²',
    '15 min',
  ])('rejects %j', text => {
    expect(parseMinutes(text, 240)).toBeNull();
  });
});
