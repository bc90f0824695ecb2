import { configure } from '@testing-library/react-native';
import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Key derivation and a first render can take seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// The real store and database update the tree at any time, so tests await results instead of act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// ActionSheet does not cancel the timer of its closing animation when it unmounts.
const SHEET_ANIMATION_MS = 200;
afterAll(() => {
  jest.useRealTimers();
  return new Promise(resolve => setTimeout(resolve, SHEET_ANIMATION_MS));
});
