import { format } from 'node:util';
import fc from 'fast-check';

// The native halves of these libraries, as their own docs set them up for Jest.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

fc.configureGlobal({ seed: 2027 });

let warnings = [];

beforeEach(() => {
  global.setTimeZone('Europe/Madrid');
  warnings = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
  }
});

afterEach(() => {
  if (warnings.length > 0) throw new Error(`The test logged a warning:\n${warnings.join('\n')}`);
});
