import {createSelector} from '@reduxjs/toolkit';
import {selectPendingChanges} from './pendingChange';

export const selectChangesBySoonest = createSelector(
  [selectPendingChanges],
  changes =>
    [...changes].sort(
      (first, second) => first.effectiveAt - second.effectiveAt,
    ),
);
