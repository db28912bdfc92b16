import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenProtection } from '../PlatformServices';

const FULL_BLUR_INTENSITY = 1;

// On Android, blocking capture also blanks the app switcher. iOS needs a second call.
export const expoScreenProtection: ScreenProtection = {
  async setEnabled(isEnabled) {
    if (isEnabled) {
      await ScreenCapture.preventScreenCaptureAsync();
      if (Platform.OS === 'ios') {
        await ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY);
      }
    } else {
      await ScreenCapture.allowScreenCaptureAsync();
      if (Platform.OS === 'ios') await ScreenCapture.disableAppSwitcherProtectionAsync();
    }
  },
};
