import { TextDecoder } from 'node:util';
import { usePresentationStore } from '../src/components/sheetPresentation';

// jest-expo installs Expo's UTF-8-only TextDecoder, but @exodus/bytes loads its Node build here.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Without native layout, FlashList would measure a viewport of zero and render no row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// React Native's own test double for Animated ends every animation at once.
jest.mock('react-native/Libraries/Animated/AnimatedExports', () => ({
  __esModule: true,
  default: {
    ...jest.requireActual('react-native/Libraries/Animated/AnimatedExports').default,
    timing: jest.requireActual('react-native/Libraries/Animated/AnimatedMock').default.timing,
  },
}));

// A sheet that the previous test left open would delay the first sheet of this one.
beforeEach(() => usePresentationStore.setState(usePresentationStore.getInitialState()));
