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

/** Sunday 17 January 2027, 20:00 in Istanbul. */
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-17T17:00:00Z') }));

/** Deprecation notices about the navigation and bottom-sheet libraries' own code. */
const LIBRARY_WARNING =
  /^InteractionManager has been|Dependencies should only be used on the web/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING.test(message)) {
    printWarning(message, ...details);
  }
};
