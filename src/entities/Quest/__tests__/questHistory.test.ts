import {questAttemptsSchema} from '..';

const ATTEMPT = {
  appId: 'com.example.video',
  type: null,
  outcome: 'refused',
  attemptCount: 0,
  date: '2027-01-11',
};

describe('questAttemptsSchema', () => {
  it('accepts a refusal with no quest type', () => {
    expect(questAttemptsSchema.safeParse([ATTEMPT]).success).toBe(true);
  });

  it.each([
    {appId: 1},
    {type: 'chess'},
    {outcome: 'won'},
    {attemptCount: '1'},
    {date: null},
  ])('rejects an attempt with %j', invalidField => {
    expect(
      questAttemptsSchema.safeParse([{...ATTEMPT, ...invalidField}]).success,
    ).toBe(false);
  });

  it.each([[[null]], [{}]])('rejects %j', value => {
    expect(questAttemptsSchema.safeParse(value).success).toBe(false);
  });
});
