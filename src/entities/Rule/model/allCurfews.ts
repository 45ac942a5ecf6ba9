import {createSelector} from '@reduxjs/toolkit';
import {getWeekIntervals} from './curfew';
import type {Rules} from './rule';

// Each engine run asks about every app's curfews. These selectors make that one look-up.

function selectRules(state: {rules: Rules}): Rules {
  return state.rules;
}

export const selectAllCurfews = createSelector([selectRules], rules =>
  Object.values(rules).flatMap(rule => rule.curfews),
);

/** The minutes of the week at which any app's curfew starts or ends, in order. */
export const selectCurfewEdges = createSelector([selectRules], rules => {
  const edges = Object.values(rules)
    .flatMap(rule => getWeekIntervals(rule.curfews))
    .flatMap(({start, end}) => [start, end]);
  return [...new Set(edges)].sort((a, b) => a - b);
});
