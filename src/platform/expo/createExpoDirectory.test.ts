import { mkdir } from '@dr.pogodin/react-native-fs';
import { createExpoDirectory } from './createExpoDirectory';
import { createSqlCipherStorage } from './createSqlCipherStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('expo-file-system', () => ({}));

function createStorage(events: unknown[]) {
  const openDatabaseAsync = jest.fn(async (fileName, _options, directoryPath) => {
    events.push(['open', directoryPath, fileName]);
    return {
      execAsync: jest.fn(),
      runAsync: jest.fn(),
      getAllAsync: jest.fn(),
      closeAsync: jest.fn(),
    };
  });
  return createSqlCipherStorage({ openDatabaseAsync }, createExpoDirectory('/Documents/SQLite'));
}

it('finishes the iCloud exclusion before the first database is created', async () => {
  const events: unknown[] = [];
  jest.mocked(mkdir).mockImplementation(async (path, options) => {
    await new Promise(setImmediate);
    events.push(['mkdir', path, options]);
  });
  await createStorage(events).openDatabase('profiles.db', null);
  expect(events).toEqual([
    ['mkdir', '/Documents/SQLite', { NSURLIsExcludedFromBackupKey: true }],
    ['open', '/Documents/SQLite', 'profiles.db'],
  ]);
});

it('creates no database when the exclusion fails', async () => {
  const events: unknown[] = [];
  jest.mocked(mkdir).mockRejectedValue(new Error('Permission denied'));
  await expect(createStorage(events).openDatabase('profiles.db', null)).rejects.toThrow('denied');
  expect(events).toEqual([]);
});
