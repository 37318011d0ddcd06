jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A native view, which shows here as a host element with its props.
jest.mock('react-native-pdf', () => 'Pdf');
