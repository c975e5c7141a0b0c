jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-get-random-values', () => ({}));

require('react-native-reanimated').setUpTests();

// Hermes lacks it, so the tests use the same polyfill as a phone.
delete Intl.PluralRules;

/** Sunday 17 January 2027, 20:00 in Istanbul. */
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-17T17:00:00Z') }));

/** Notices about the libraries' own code, and about the test renderer's lack of native views. */
const LIBRARY_WARNINGS = [
  'InteractionManager has been',
  'Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some(text => String(message).includes(text))) {
    printWarning(message, ...details);
  }
};
