import { getLocales } from 'expo-localization';
import * as SQLite from 'expo-sqlite';
import { Appearance } from 'react-native';
import { version } from '../../../package.json';
import type { PlatformServices } from '../PlatformServices';
import { createExpoDirectory } from './createExpoDirectory';
import { createExpoScreenProtection } from './createExpoScreenProtection';
import { createExpoUserFiles } from './createExpoUserFiles';
import { createSqlCipherStorage } from './createSqlCipherStorage';
import { expoCrypto } from './expoCrypto';
import { expoKeystore } from './expoKeystore';
import { NativeDatePicker } from './NativeDatePicker';

export function createExpoServices(): PlatformServices {
  const [{ languageTag, regionCode }] = getLocales();
  return {
    appearance: {
      setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    },
    appVersion: version,
    clock: { getNow: () => new Date() },
    crypto: expoCrypto,
    datePicker: NativeDatePicker,
    keystore: expoKeystore,
    locale: { languageTag, regionCode },
    screenProtection: createExpoScreenProtection(),
    storage: createSqlCipherStorage(SQLite, createExpoDirectory(SQLite.defaultDatabaseDirectory)),
    userFiles: createExpoUserFiles(),
  };
}
