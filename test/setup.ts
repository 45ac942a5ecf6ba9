import {format} from 'node:util';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, so each list in a bottom sheet would log this.
const MISSING_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn;
console.warn = (...values) => {
  if (values[0] !== MISSING_HANDLE_WARNING) {
    logWarning(...values);
  }
};

// A test that expects an error replaces this with `jest.spyOn(console, 'error')`.
const consoleErrors: string[] = [];

beforeEach(() => {
  console.error = (...values) => consoleErrors.push(format(...values));
});

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error:\n${messages.join('\n\n')}`);
  }
});
