import { Platform } from 'react-native';
import { createExpoScreenProtection } from './createExpoScreenProtection';

const mockWindow = { isCaptureBlocked: false, isSwitcherBlurred: false };

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo', () => ({ createPermissionHook: jest.fn(), PermissionStatus: {} }));
// The library's JavaScript runs for real, over a stand-in for its native module.
jest.mock('expo-modules-core', () => ({
  requireNativeModule: () => ({
    preventScreenCapture: () => (mockWindow.isCaptureBlocked = true),
    allowScreenCapture: () => (mockWindow.isCaptureBlocked = false),
    enableAppSwitcherProtection: () => (mockWindow.isSwitcherBlurred = true),
    disableAppSwitcherProtection: () => (mockWindow.isSwitcherBlurred = false),
  }),
}));

const protection = createExpoScreenProtection();

afterEach(() => protection.setEnabled(false));

it('blocks capture and blurs the app switcher on iOS', async () => {
  Platform.OS = 'ios';
  await protection.setEnabled(true);
  expect(mockWindow).toEqual({ isCaptureBlocked: true, isSwitcherBlurred: true });
});

it('protects the window of a recreated Android activity', async () => {
  Platform.OS = 'android';
  await protection.setEnabled(true);
  mockWindow.isCaptureBlocked = false;

  await protection.setEnabled(true);

  expect(mockWindow.isCaptureBlocked).toBe(true);
});

it('allows capture after it was blocked twice', async () => {
  await protection.setEnabled(true);
  await protection.setEnabled(true);

  await protection.setEnabled(false);

  expect(mockWindow.isCaptureBlocked).toBe(false);
});
