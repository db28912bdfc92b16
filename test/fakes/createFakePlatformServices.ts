import { createElement, type ReactElement } from 'react';
import type { Clock } from '../../src/platform/Clock';
import type { DatePickerProps } from '../../src/platform/DatePickerProps';
import type { PlatformServices, ScreenProtection } from '../../src/platform/PlatformServices';
import { createFakeKeystore, type FakeKeystore } from './createFakeKeystore';
import { createFakeUserFiles, type FakeUserFiles } from './createFakeUserFiles';
import { createMemoryFileStore } from './createMemoryFileStore';
import { createSqlJsStorage } from './createSqlJsStorage';
import { nodeCrypto } from './nodeCrypto';

interface FakeClock extends Clock {
  setNow(instant: Date): void;
  advanceSeconds(seconds: number): void;
}

export interface FakePlatformServices extends PlatformServices {
  clock: FakeClock;
  keystore: FakeKeystore;
  screenProtection: ScreenProtection & { isEnabled: boolean };
  userFiles: FakeUserFiles;
}

/** An empty in-memory device in France, whose clock stands at noon on 15 June 2026. */
export function createFakePlatformServices(): FakePlatformServices {
  const screenProtection = {
    isEnabled: false,
    async setEnabled(isEnabled: boolean) {
      screenProtection.isEnabled = isEnabled;
    },
  };
  return {
    appearance: { setTheme: () => {} },
    appVersion: '1.0.0',
    clock: createFakeClock(new Date(2026, 5, 15, 12)),
    crypto: nodeCrypto,
    datePicker: FakeDatePicker,
    keystore: createFakeKeystore(),
    locale: { languageTag: 'en-GB', regionCode: 'FR' },
    screenProtection,
    storage: createSqlJsStorage(createMemoryFileStore()),
    userFiles: createFakeUserFiles(),
  };
}

function createFakeClock(startInstant: Date): FakeClock {
  let now = startInstant;
  return {
    getNow: () => now,
    setNow(instant) {
      now = instant;
    },
    advanceSeconds(seconds) {
      now = new Date(now.getTime() + seconds * 1000);
    },
  };
}

/** Choose a date with `fireEvent(screen.getByTestId('date-picker'), 'select', '2026-01-31')`. */
function FakeDatePicker(props: DatePickerProps): ReactElement {
  return createElement('DatePicker', { ...props, testID: 'date-picker' });
}
