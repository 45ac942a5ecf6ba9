import {format} from 'node:util';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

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
