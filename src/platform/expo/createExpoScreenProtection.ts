import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenProtection } from '../PlatformServices';

const FULL_BLUR_INTENSITY = 1;

/** On Android, blocking capture also blanks the app switcher. iOS needs a second call. */
export function createExpoScreenProtection(): ScreenProtection {
  const activeKeys: string[] = [];

  async function enableProtection(): Promise<void> {
    // The library skips a key that it holds. Android can recreate the activity, and with it the
    // protected window, while this JavaScript keeps running, so each call takes a new key.
    const key = String(activeKeys.length);
    activeKeys.push(key);
    await ScreenCapture.preventScreenCaptureAsync(key);
    if (Platform.OS === 'ios') {
      await ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY);
    }
  }

  async function disableProtection(): Promise<void> {
    await Promise.all(activeKeys.splice(0).map(ScreenCapture.allowScreenCaptureAsync));
    if (Platform.OS === 'ios') await ScreenCapture.disableAppSwitcherProtectionAsync();
  }

  return { setEnabled: (isEnabled) => (isEnabled ? enableProtection() : disableProtection()) };
}
