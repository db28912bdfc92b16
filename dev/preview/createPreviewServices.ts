import { version } from '../../package.json';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createSqlJsStorage } from '../../test/fakes/createSqlJsStorage';
import { browserCrypto } from './browserCrypto';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserKeystore } from './browserKeystore';
import { browserUserFiles } from './browserUserFiles';
import { injectReadFaults } from './injectReadFaults';
import { openIndexedDbFileStore } from './openIndexedDbFileStore';

/** Each `deviceName` has its own files. */
export async function createPreviewServices(deviceName: string): Promise<PlatformServices> {
  return {
    appearance: { setTheme: () => {} },
    appVersion: version,
    clock: { getNow: () => new Date() },
    crypto: browserCrypto,
    datePicker: BrowserDatePicker,
    keystore: browserKeystore,
    locale: {
      languageTag: navigator.language,
      regionCode: new Intl.Locale(navigator.language).region ?? null,
    },
    screenProtection: { setEnabled: async () => {} },
    storage: injectReadFaults(createSqlJsStorage(await openIndexedDbFileStore(deviceName))),
    userFiles: browserUserFiles,
  };
}
