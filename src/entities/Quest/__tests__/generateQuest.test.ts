import {generateQuest} from '..';
import {createSeededRandom} from '../../../../dev/device';

function generateQuests(count, questTypes, difficulty) {
  const random = createSeededRandom(1);
  let askedRiddleIds = [];
  return Array.from({length: count}, () => {
    const generated = generateQuest(
      questTypes,
      difficulty,
      askedRiddleIds,
      random,
    );
    askedRiddleIds = generated.askedRiddleIds;
    return generated.quest;
  });
}

function listDistinct(values) {
  return [...new Set(values)].sort();
}

function describeDigitCounts({operator, operands}) {
  return `${operator} ${operands.map(operand => String(operand).length).join(' ')}`;
}

describe('generateQuest', () => {
  it('sets only the allowed types', () => {
    const quests = generateQuests(100, ['memory', 'arithmetic'], 'easy');
    expect(listDistinct(quests.map(quest => quest.type))).toEqual([
      'arithmetic',
      'memory',
    ]);
  });

  it.each([
    ['easy', ['+ 1 1 1', '× 1 1 1']],
    ['normal', ['+ 2 2 2', '× 2 1 2']],
  ])('sizes the operands of %s arithmetic', (difficulty, digitCounts) => {
    const quests = generateQuests(200, ['arithmetic'], difficulty);
    expect(listDistinct(quests.map(describeDigitCounts))).toEqual(digitCounts);
  });

  it.each([
    ['easy', [4]],
    ['normal', [5, 6]],
  ])('sizes the %s memory sequence', (difficulty, lengths) => {
    const quests = generateQuests(100, ['memory'], difficulty);
    expect(listDistinct(quests.map(quest => quest.sequence.length))).toEqual(
      lengths,
    );
  });

  it('flashes no cell twice in a row', () => {
    const repeats = generateQuests(200, ['memory'], 'normal').flatMap(
      ({sequence}) =>
        sequence.filter(
          (cellIndex, index) => cellIndex === sequence[index - 1],
        ),
    );
    expect(repeats).toEqual([]);
  });

  it.each(['easy', 'normal'])(
    'asks all 64 %s riddles in each round before it repeats one',
    difficulty => {
      const riddleIds = generateQuests(128, ['riddle'], difficulty).map(
        quest => quest.riddleId,
      );
      const rounds = [riddleIds.slice(0, 64), riddleIds.slice(64)];
      expect(rounds.map(round => listDistinct(round).length)).toEqual([64, 64]);
    },
  );
});
