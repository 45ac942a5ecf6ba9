import riddles from '../riddles.json';

function findDuplicates(values: unknown[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('riddles', () => {
  it.each(['easy', 'normal'])('has at least 60 %s riddles', difficulty => {
    const matches = riddles.filter(riddle => riddle.difficulty === difficulty);

    expect(matches.length).toBeGreaterThanOrEqual(60);
  });

  it('uses no id twice', () => {
    expect(findDuplicates(riddles.map(({id}) => id))).toEqual([]);
  });

  it('uses no solution twice', () => {
    expect(findDuplicates(riddles.map(({answers}) => answers[0]))).toEqual([]);
  });

  it('keeps every question within 110 characters', () => {
    expect(riddles.filter(({question}) => question.length > 110)).toEqual([]);
  });

  it('lists answers in lowercase, trimmed and with no leading article', () => {
    const answers = riddles.flatMap(riddle => riddle.answers);

    expect(
      answers.filter(answer => /[A-Z]|^\s|\s$|^(a|an|the) /.test(answer)),
    ).toEqual([]);
  });
});
