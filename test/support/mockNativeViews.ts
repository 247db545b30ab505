import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () => {
  const { dismissFakeKeyboard, useFakeKeyboardState } = jest.requireActual('./fakeKeyboard');
  return {
    ...jest.requireActual('react-native-keyboard-controller/jest'),
    KeyboardController: { dismiss: dismissFakeKeyboard },
    useKeyboardState: useFakeKeyboardState,
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that it has measured, and Jest does no layout.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: jest.requireActual('react-native').FlatList,
}));

// Metro bundles this source. Jest would load the CommonJS build, whose worklets Babel cannot find.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
