import type {ArithmeticQuest, Quest, QuestAnswer} from './quest';

/** Ignores letter case, extra spaces, a leading article, closing punctuation and the kind of apostrophe. */
function normalizeAnswer(text: string): string {
  return text
    .toLowerCase()
    .replace(/[‘’ʼ`´]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/[ .,;:!?…]+$/, '')
    .trim()
    .replace(/^(a|an|the) /, '');
}

export function isAnswerEmpty(answer: QuestAnswer): boolean {
  return (
    (typeof answer === 'string' ? normalizeAnswer(answer) : answer).length === 0
  );
}

function calculateResult({
  operator,
  operands: [first, second, third],
}: ArithmeticQuest): number {
  return (operator === '+' ? first + second : first * second) + third;
}

export function getSolution(quest: Quest): QuestAnswer {
  switch (quest.type) {
    case 'riddle':
      return quest.answers[0] ?? '';
    case 'memory':
      return quest.sequence;
    case 'arithmetic':
      return String(calculateResult(quest));
  }
}

export function isAnswerCorrect(quest: Quest, answer: QuestAnswer): boolean {
  switch (quest.type) {
    case 'riddle':
      return quest.answers
        .map(normalizeAnswer)
        .includes(normalizeAnswer(String(answer)));
    case 'memory':
      return String(answer) === String(quest.sequence);
    case 'arithmetic':
      return Number(answer) === calculateResult(quest);
  }
}
