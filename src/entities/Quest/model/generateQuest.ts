import riddleBank from '../../../shared/assets/riddles.json';
import type {Random} from '../../../shared/device';
import {pickInteger, pickItem} from '../../../shared/lib/random';
import type {Difficulty} from '../../Settings';
import {
  MEMORY_CELL_COUNT,
  type ArithmeticQuest,
  type MemoryQuest,
  type Quest,
  type QuestType,
} from './quest';

export interface GeneratedQuest {
  quest: Quest;
  askedRiddleIds: string[];
}

function generateArithmetic(
  difficulty: Difficulty,
  random: Random,
): ArithmeticQuest {
  const operator = pickItem(random, ['+', '×'] as const);
  const pickOneDigit = (): number => pickInteger(random, 2, 9);
  const pickTwoDigits = (): number => pickInteger(random, 11, 99);
  if (difficulty === 'easy') {
    return {
      type: 'arithmetic',
      operator,
      operands: [pickOneDigit(), pickOneDigit(), pickOneDigit()],
    };
  }
  if (operator === '+') {
    return {
      type: 'arithmetic',
      operator,
      operands: [pickTwoDigits(), pickTwoDigits(), pickTwoDigits()],
    };
  }
  return {
    type: 'arithmetic',
    operator,
    operands: [pickInteger(random, 11, 19), pickOneDigit(), pickTwoDigits()],
  };
}

function generateMemory(difficulty: Difficulty, random: Random): MemoryQuest {
  const length = difficulty === 'easy' ? 4 : pickInteger(random, 5, 6);
  let cellIndex = pickInteger(random, 0, MEMORY_CELL_COUNT - 1);
  const sequence = [cellIndex];
  while (sequence.length < length) {
    // A non-zero step never repeats the previous cell.
    cellIndex =
      (cellIndex + pickInteger(random, 1, MEMORY_CELL_COUNT - 1)) %
      MEMORY_CELL_COUNT;
    sequence.push(cellIndex);
  }
  return {type: 'memory', sequence};
}

/** Repeats no riddle until all of `difficulty` have been asked. */
function generateRiddle(
  difficulty: Difficulty,
  askedRiddleIds: string[],
  random: Random,
): GeneratedQuest {
  const riddles = riddleBank.filter(riddle => riddle.difficulty === difficulty);
  const unaskedRiddles = riddles.filter(
    riddle => !askedRiddleIds.includes(riddle.id),
  );
  if (unaskedRiddles.length === 0) {
    const otherIds = askedRiddleIds.filter(
      id => !riddles.some(riddle => riddle.id === id),
    );
    return generateRiddle(difficulty, otherIds, random);
  }
  const {id, question, answers} = pickItem(random, unaskedRiddles);
  return {
    quest: {type: 'riddle', riddleId: id, question, answers},
    askedRiddleIds: [...askedRiddleIds, id],
  };
}

export function generateQuest(
  questTypes: readonly QuestType[],
  difficulty: Difficulty,
  askedRiddleIds: string[],
  random: Random,
): GeneratedQuest {
  switch (pickItem(random, questTypes)) {
    case 'riddle':
      return generateRiddle(difficulty, askedRiddleIds, random);
    case 'memory':
      return {quest: generateMemory(difficulty, random), askedRiddleIds};
    case 'arithmetic':
      return {quest: generateArithmetic(difficulty, random), askedRiddleIds};
  }
}
