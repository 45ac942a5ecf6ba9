import {isAnswerCorrect, isAnswerEmpty} from '..';

const RIDDLE = {
  type: 'riddle',
  riddleId: 'test',
  question: '',
  answers: ['candle', "bird's nest"],
};

describe('a riddle answer', () => {
  it.each([
    '  Candle ',
    'a candle',
    'The  CANDLE!',
    'candle ?!',
    'bird’s   nest.',
  ])('is correct as %j', answer => {
    expect(isAnswerCorrect(RIDDLE, answer)).toBe(true);
  });

  it.each(['candles and nests', 'acandle', 'the'])('is wrong as %j', answer => {
    expect(isAnswerCorrect(RIDDLE, answer)).toBe(false);
  });

  it.each(['', '   ', ' ? '])('is empty as %j', answer => {
    expect(isAnswerEmpty(answer)).toBe(true);
  });
});

describe('an arithmetic answer', () => {
  it('multiplies before it adds', () => {
    expect(
      isAnswerCorrect(
        {type: 'arithmetic', operator: '×', operands: [13, 7, 28]},
        '119',
      ),
    ).toBe(true);
  });

  it('may have leading zeros', () => {
    expect(
      isAnswerCorrect(
        {type: 'arithmetic', operator: '+', operands: [7, 8, 5]},
        '020',
      ),
    ).toBe(true);
  });
});

describe('a memory answer', () => {
  it.each([[[1, 5, 2]], [[5, 1, 2, 8]]])('is wrong as %j', answer => {
    expect(
      isAnswerCorrect({type: 'memory', sequence: [1, 5, 2, 8]}, answer),
    ).toBe(false);
  });
});
