import {classifyRuleChange} from '..';

const NIGHT = {start: '22:00', end: '06:00', days: [1]};
const RULE = {
  sittingLimitMin: null,
  dailyCapMin: 30,
  curfews: [NIGHT],
  questTypes: ['riddle', 'memory'],
};

describe('classifyRuleChange', () => {
  it('applies a new limit at once', () => {
    expect(classifyRuleChange(RULE, {sittingLimitMin: 240})).toEqual({
      immediate: {sittingLimitMin: 240},
      delayed: [],
    });
  });

  it('delays a removed limit', () => {
    expect(classifyRuleChange(RULE, {dailyCapMin: null})).toEqual({
      immediate: {},
      delayed: [{field: 'dailyCapMin', value: null}],
    });
  });

  it('delays a deleted curfew', () => {
    expect(classifyRuleChange(RULE, {curfews: []})).toEqual({
      immediate: {},
      delayed: [{field: 'curfews', value: []}],
    });
  });

  it('applies an added weekday at once', () => {
    const curfews = [{...NIGHT, days: [1, 2]}];
    expect(classifyRuleChange(RULE, {curfews})).toEqual({
      immediate: {curfews},
      delayed: [],
    });
  });

  it('splits a shifted curfew into added and removed minutes', () => {
    const curfews = [{start: '21:00', end: '05:00', days: [1]}];
    expect(classifyRuleChange(RULE, {curfews})).toEqual({
      immediate: {curfews: [{start: '21:00', end: '06:00', days: [1]}]},
      delayed: [{field: 'curfews', value: curfews}],
    });
  });

  it('finds no change in the same minutes written as two windows', () => {
    const curfews = [
      {start: '22:00', end: '00:00', days: [1]},
      {start: '00:00', end: '06:00', days: [2]},
    ];
    expect(classifyRuleChange(RULE, {curfews})).toEqual({
      immediate: {},
      delayed: [],
    });
  });

  it('applies a removed quest type at once', () => {
    expect(classifyRuleChange(RULE, {questTypes: ['memory']})).toEqual({
      immediate: {questTypes: ['memory']},
      delayed: [],
    });
  });
});
