import {createAction, createSlice, freeze, type Slice} from '@reduxjs/toolkit';

/** Carries the new state of each slice that one engine run changed, by slice name. */
export const stateCommitted = createAction<Record<string, unknown>>(
  'engine/stateCommitted',
);

type CommitAction = ReturnType<typeof stateCommitted>;

/**
 * Creates a slice that only the engine can change. One action replaces all the changed slices, so
 * a screen never sees half of an operation.
 */
export function createRecordSlice<State, Name extends string>(
  name: Name,
  initialState: State,
): Slice<State, {}, Name> {
  return createSlice({
    name,
    initialState,
    reducers: {},
    extraReducers: builder => {
      builder.addMatcher(
        (action): action is CommitAction =>
          stateCommitted.match(action) && name in action.payload,
        // Immer walks every nested value of a result that is not frozen.
        (_state, action) => freeze(action.payload[name] as State),
      );
    },
  });
}
