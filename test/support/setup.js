import * as fc from 'fast-check';
import { failTestsThatWarn } from './warnings';

// The native halves of these libraries, as their own docs set them up for Jest.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

fc.configureGlobal({ seed: 2027 });
failTestsThatWarn();
beforeEach(() => global.setTimeZone('Europe/Madrid'));
