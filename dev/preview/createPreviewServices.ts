import { version } from '../../package.json';
import { toLocalDate } from '../../src/domain/dates';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { createSqlJsStorage } from '../../test/fakes/createSqlJsStorage';
import { browserCrypto } from './browserCrypto';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserKeystore } from './browserKeystore';
import { browserUserFiles } from './browserUserFiles';
import { injectReadFaults } from './injectReadFaults';
import { openIndexedDbFileStore } from './openIndexedDbFileStore';

/** Each `deviceName` has its own files. `today`, as `YYYY-MM-DD`, stops the clock on that day. */
export async function createPreviewServices(
  deviceName: string,
  today: string | null,
): Promise<PlatformServices> {
  return {
    appearance: { setTheme: () => {} },
    appVersion: version,
    clock: { getNow: () => (today ? toLocalDate(today) : new Date()) },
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
