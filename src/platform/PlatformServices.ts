import type { ComponentType } from 'react';
import type { ThemePreference } from '../domain/profiles';
import type { AppStorage } from './AppStorage';
import type { Clock } from './Clock';
import type { CryptoProvider } from './CryptoProvider';
import type { DatePickerProps } from './DatePickerProps';
import type { Keystore } from './Keystore';
import type { UserFiles } from './UserFiles';

export interface DeviceLocale {
  /** BCP 47 tag, such as `fr-CA`. */
  languageTag: string;
  /** ISO 3166-1 code of the device's region setting, such as `CA`. */
  regionCode: string | null;
}

export interface ScreenProtection {
  /** Blocks screenshots and recordings, and hides the content in the app switcher. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface NativeAppearance {
  /** Themes what the system draws for the app: the keyboard, the date picker and the share sheet. */
  setTheme(theme: ThemePreference): void;
}

/** Everything that the app takes from the device. An entry point passes it to `App`. */
export interface PlatformServices {
  appearance: NativeAppearance;
  appVersion: string;
  clock: Clock;
  crypto: CryptoProvider;
  datePicker: ComponentType<DatePickerProps>;
  keystore: Keystore;
  locale: DeviceLocale;
  screenProtection: ScreenProtection;
  storage: AppStorage;
  userFiles: UserFiles;
}
