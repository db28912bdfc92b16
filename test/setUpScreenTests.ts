import { TextDecoder } from 'node:util';
import { act, configure } from '@testing-library/react-native';
import { Animated } from 'react-native';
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

// Animations end at once: their frames would update components outside act().
beforeEach(() => {
  jest.spyOn(Animated, 'timing').mockImplementation((value, { toValue }) => ({
    start: () => (value as Animated.Value).setValue(toValue as number),
    stop: jest.fn(),
    reset: jest.fn(),
  }));
});

// A sheet that the previous test left open would delay the first sheet of this one.
beforeEach(() => usePresentationStore.setState(usePresentationStore.getInitialState()));

// Queries, sheets and lists update on timers, outside the act() scope of the event that set them.
for (const name of ['setTimeout', 'setInterval'] as const) {
  const setTimer = globalThis[name];
  Object.assign(globalThis, {
    [name]: (callback: (...args: unknown[]) => void, delayMs?: number, ...args: unknown[]) =>
      setTimer(() => act(() => void callback(...args)), delayMs),
  });
}

// The first render of a screen also loads its modules, which can exceed the default second.
configure({ asyncUtilTimeout: 20_000 });
