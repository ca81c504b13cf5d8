import { AccessibilityInfo } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's View mock omits the commands that an Android ripple dispatches on press.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual('@react-native/jest-preset/jest/mocks/ViewNativeComponent').default,
  Commands: { hotspotUpdate: jest.fn(), setPressed: jest.fn() },
}));

// expo-router's test helper installs Reanimated's legacy mock, whose shared values lack the listeners that
// gesture-handler needs. Reanimated itself runs under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The preset's mock resolves to false instead of a duration.
beforeEach(() => {
  jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockImplementation(async (timeoutMs) => timeoutMs);
});
