import {format} from 'node:util';
import {setFontScale} from './support/setFontScale';

// Every test file loads this one, so it imports no library that only the screens need.

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's Jest preset reports 2, which selects the layouts for large text.
setFontScale(1);

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

// The preset's `jest.fn` records each of the React scheduler's many calls.
performance.now = Date.now;

// The test renderer has no native views, so each list in a bottom sheet logs this.
const MISSING_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";

const consoleProblems: string[] = [];

function recordProblem(...values: unknown[]) {
  if (values[0] !== MISSING_HANDLE_WARNING) {
    consoleProblems.push(format(...values));
  }
}

// A test that expects a message replaces one of these with `jest.spyOn`.
beforeEach(() => {
  console.error = recordProblem;
  console.warn = recordProblem;
});

afterEach(() => {
  const messages = consoleProblems.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
  }
});
