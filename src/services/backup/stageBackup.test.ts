import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import {
  createSqlCipherPlatformServices,
  type SqlCipherPlatformServices,
} from '../../../test/fakes/createSqlCipherPlatformServices';
import { postEntry } from '../../../test/createTestLedger';
import { launchWithProfile } from '../../../test/createTestProfile';
import { openProfileRegistry } from '../profiles/openProfileRegistry';
import { verifyPassword } from '../profiles/passwords';
import { buildManifest, packArchive, type BackupContents } from './backupArchive';
import { encryptArchive } from './backupEncryption';
import { createBackup } from './createBackup';
import { pickBackup, stageBackup } from './stageBackup';

let backupBytes: Uint8Array;
let platform: SqlCipherPlatformServices;

beforeEach(() => {
  platform = createSqlCipherPlatformServices();
});

afterEach(() => platform.removeDirectory());

beforeAll(async () => {
  const source = await launchWithProfile(createSqlCipherPlatformServices());
  backupBytes = (await createBackup(source.registry, source.openProfile, DEMO_PASSWORD)).file.bytes;
  source.platform.removeDirectory();
});

async function expectRejection(bytes: Uint8Array, code: string, password = DEMO_PASSWORD) {
  const registry = await openProfileRegistry(platform);
  await expect(stageBackup(registry, bytes, password)).rejects.toMatchObject({ code });
  expect(await platform.storage.listFileNames()).toEqual(['profiles.db']);
}

/** A correctly encrypted backup of books that `sql` and `alter` have corrupted. */
async function buildCorruptedBackup(sql: string, alter?: (contents: BackupContents) => void) {
  const {
    registry,
    openProfile,
    id,
    platform: source,
  } = await launchWithProfile(createSqlCipherPlatformServices());
  const credentials = await verifyPassword(registry, id, DEMO_PASSWORD);
  await postEntry(openProfile.ledger, '2026-01-05', 'groceries', 'checking', 420);
  await openProfile.database.exec(sql);
  const contents = {
    manifest: buildManifest(openProfile.profile, '2026-06-15T10:00:00.000Z'),
    databaseBytes: await source.storage.readFile(openProfile.profile.dbFile),
  };
  alter?.(contents);
  return encryptArchive(registry, await packArchive(contents), credentials).finally(
    source.removeDirectory,
  );
}

it('rejects a wrong password', () =>
  expectRejection(backupBytes, 'backupWrongPassword', 'wrong password'));

// The key database has two pages of 4,096 bytes. A negative offset counts from the end.
it.each([
  ['magic', 0, 'backupUnrecognized'],
  ['version, to 0', 11, 'backupDamaged'],
  ['version, to 257', 10, 'backupTooNew'],
  ['key database length', 12, 'backupDamaged'],
  ['archive length', 19, 'backupDamaged'],
  ['salt', 20, 'backupDamaged'],
  ['first page of the key database', 100, 'backupDamaged'],
  ['second page of the key database', 8227, 'backupDamaged'],
  ['checksum', 8228, 'backupDamaged'],
  ['nonce', 8260, 'backupDamaged'],
  ['start of the ciphertext', 8272, 'backupDamaged'],
  ['middle of the ciphertext', 60_000, 'backupDamaged'],
  ['end of the ciphertext', -17, 'backupDamaged'],
  ['tag', -1, 'backupDamaged'],
])('rejects a flipped bit in the %s', (_part, offset, code) => {
  const bytes = backupBytes.slice();
  bytes.subarray(offset)[0] ^= 1;
  return expectRejection(bytes, code);
});

it.each([
  [0, 'backupUnrecognized'],
  [10, 'backupDamaged'],
  [5000, 'backupDamaged'],
  [8260, 'backupDamaged'],
  [-16, 'backupDamaged'],
  [-1, 'backupDamaged'],
])('rejects a file truncated at offset %i', (offset, code) =>
  expectRejection(backupBytes.slice(0, offset), code),
);

it('rejects a file with a byte appended', () =>
  expectRejection(Buffer.concat([backupBytes, Uint8Array.of(0)]), 'backupDamaged'));

it.each([
  ['a newer schema', 'PRAGMA user_version = 999', 'backupTooNew'],
  ['no schema version', 'PRAGMA user_version = 0', 'backupDamaged'],
  [
    'an unbalanced entry',
    'UPDATE entry_line SET debit_cents = 1 WHERE debit_cents > 0',
    'backupDamaged',
  ],
  [
    'a line on a missing account',
    'PRAGMA foreign_keys = OFF; UPDATE entry_line SET account_id = 9999',
    'backupDamaged',
  ],
])('rejects books with %s', async (_name, sql, code) =>
  expectRejection(await buildCorruptedBackup(sql), code),
);

it.each<[string, (contents: BackupContents) => void]>([
  ['a damaged first page', ({ databaseBytes }) => databaseBytes.fill(0, 100, 200)],
  ['a damaged last page', ({ databaseBytes }) => databaseBytes.fill(0, -200, -100)],
  ['a manifest with no name', ({ manifest }) => Object.assign(manifest, { profileName: '' })],
])('rejects an archive with %s', async (_name, alter) =>
  expectRejection(await buildCorruptedBackup('SELECT 1', alter), 'backupDamaged'),
);

describe('pickBackup', () => {
  it('resolves to null when the pick is cancelled', async () => {
    expect(await pickBackup(await openProfileRegistry(platform))).toBeNull();
  });

  it('refuses a file over 256 MB without reading it', async () => {
    const file = {
      name: 'large.foyer',
      sizeBytes: 256 * 1024 * 1024 + 1,
      readBytes: jest.fn(),
      discard: jest.fn(),
    };
    platform.userFiles.pickFile = async () => file;
    await expect(pickBackup(await openProfileRegistry(platform))).rejects.toMatchObject({
      code: 'backupTooLarge',
    });
    expect(file.readBytes).not.toHaveBeenCalled();
    expect(file.discard).toHaveBeenCalled();
  });

  it('refuses another kind of file before any password is asked', async () => {
    platform.userFiles.fileToPick = { name: 'bank.csv', bytes: Buffer.from('Date;Montant') };
    await expect(pickBackup(await openProfileRegistry(platform))).rejects.toMatchObject({
      code: 'backupUnrecognized',
    });
  });
});
