import type {QuestAttempt} from '../../../entities/Quest';
import {countSolvedQuests} from '../model';

const SOLVED_RIDDLE: QuestAttempt = {
  appId: 'video',
  type: 'riddle',
  outcome: 'solved',
  attemptCount: 1,
  date: '2027-01-20',
};

describe('countSolvedQuests', () => {
  it('counts each type', () => {
    const counts = countSolvedQuests(
      [SOLVED_RIDDLE, SOLVED_RIDDLE, {...SOLVED_RIDDLE, type: 'memory'}],
      ['video'],
      ['2027-01-20'],
    );

    expect(counts).toEqual({riddle: 2, memory: 1, arithmetic: 0});
  });

  it.each<Partial<QuestAttempt>>([
    {outcome: 'failed'},
    {outcome: 'refused'},
    {appId: 'chat'},
    {date: '2027-01-19'},
  ])('leaves out an attempt with %j', difference => {
    const counts = countSolvedQuests(
      [{...SOLVED_RIDDLE, ...difference}],
      ['video'],
      ['2027-01-20'],
    );

    expect(counts).toEqual({riddle: 0, memory: 0, arithmetic: 0});
  });
});
