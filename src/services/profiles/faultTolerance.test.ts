import { DEMO_PASSWORD } from '../../../dev/demoLogin';
import { createFaultyDevice, type FaultKind } from '../../../test/fakes/createFaultyDevice';
import { postEntry } from '../../../test/createTestLedger';
import { createTestProfile } from '../../../test/createTestProfile';
import { LEDGER_MIGRATIONS } from '../../db/migrations/ledgerMigrations';
import { getFormatVersion, runMigrations } from '../../db/migrations/runMigrations';
import { hasErrorCode } from '../../domain/errors';
import type { Profile } from '../../domain/profiles';
import { createBackup, saveBackup } from '../backup/createBackup';
import { restoreAsNewProfile, restoreInPlace } from '../backup/restoreBackup';
import { stageBackup } from '../backup/stageBackup';
import { changePassword } from './changePassword';
import { deleteProfile } from './deleteProfile';
import type { OpenProfile } from './OpenProfile';
import { openProfileRegistry } from './openProfileRegistry';
import { openWithPassword } from './passwords';
import { listProfiles } from './profileList';
import type { ProfileRegistry } from './ProfileRegistry';

type Operation = (registry: ProfileRegistry, openProfile: OpenProfile) => Promise<unknown>;

const OTHER_PASSWORD = 'another password';
const MARTIN = {
  name: 'Martin',
  password: DEMO_PASSWORD,
  descriptions: ['Bakery'],
  migrated: false,
};
const DURAND = { ...MARTIN, name: 'Durand', password: OTHER_PASSWORD, descriptions: ['Market'] };
let durandBackup: Uint8Array;

// Hundreds of runs follow, and none depends on the cost of key derivation.
jest.mock('./derivePassphrase', () => ({
  SALT_LENGTH: 16,
  derivePassphrase: async (_crypto: unknown, password: string, salt: Uint8Array) =>
    `${password}:${salt}`,
}));
jest.setTimeout(300_000);

beforeAll(async () => {
  const { platform } = createFaultyDevice();
  const registry = await openProfileRegistry(platform);
  const durand = await createTestProfile(registry, { name: 'Durand', password: OTHER_PASSWORD });
  await postEntry(durand.ledger, '2026-02-01', 'groceries', 'checking', 900, 'Market');
  durandBackup = (await createBackup(registry, durand, OTHER_PASSWORD)).file.bytes;
  platform.removeDirectory();
});

const scenarios: [name: string, operation: Operation, newState: object[]][] = [
  [
    'profile creation',
    (registry) =>
      createTestProfile(registry, {
        name: 'Durand',
        password: OTHER_PASSWORD,
        biometricPrompt: '',
      }),
    [{ ...DURAND, descriptions: [] }, MARTIN],
  ],
  [
    'profile deletion',
    (registry, { profile }) =>
      deleteProfile(registry, profile.id, { password: DEMO_PASSWORD, typedName: 'Martin' }),
    [],
  ],
  [
    'password change',
    (registry, openProfile) =>
      changePassword(registry, openProfile, {
        currentPassword: DEMO_PASSWORD,
        newPassword: OTHER_PASSWORD,
        biometricPrompt: '',
      }),
    [{ ...MARTIN, password: OTHER_PASSWORD }],
  ],
  [
    'backup',
    async (registry, openProfile) =>
      saveBackup(registry, await createBackup(registry, openProfile, DEMO_PASSWORD)),
    [MARTIN],
  ],
  [
    'restore as a new profile',
    async (registry) =>
      restoreAsNewProfile(registry, await stageBackup(registry, durandBackup, OTHER_PASSWORD)),
    [DURAND, MARTIN],
  ],
  [
    'restore in place',
    async (registry, openProfile) => {
      const backup = await stageBackup(registry, durandBackup, OTHER_PASSWORD);
      return restoreInPlace(registry, backup, openProfile, DEMO_PASSWORD);
    },
    [DURAND],
  ],
  [
    'migration',
    (_registry, { database }) =>
      runMigrations(database, [
        ...LEDGER_MIGRATIONS,
        'UPDATE entry SET description = upper(description)',
      ]),
    [{ ...MARTIN, descriptions: ['BAKERY'], migrated: true }],
  ],
];

describe.each(scenarios)('%s', (_name, operation, newState) => {
  it('reports what happened when the disk is full at any one step', async () => {
    for (const { error, state } of await runWithFaultAtEachStep(operation, 'diskFull')) {
      if (hasErrorCode(error, 'passwordChangeInterrupted')) expect(state).toEqual(newState);
      else expect(state).toEqual(error ? [MARTIN] : newState);
    }
  });

  it('leaves the old state or the new one when the app is killed at any step', async () => {
    for (const { state } of await runWithFaultAtEachStep(operation, 'kill')) {
      expect([[MARTIN], newState]).toContainEqual(state);
    }
  });
});

async function runWithFaultAtEachStep(operation: Operation, kind: FaultKind) {
  const outcomes = [];
  let wasFaultReached = true;
  for (let stepIndex = 0; wasFaultReached; stepIndex += 1) {
    const device = createFaultyDevice();
    const registry = await openProfileRegistry(device.platform);
    const martin = await createTestProfile(registry, { biometricPrompt: '' });
    await postEntry(martin.ledger, '2026-01-05', 'groceries', 'checking', 420, 'Bakery');
    // Reading the list waits for the revision update that the entry has queued.
    await listProfiles(registry);

    device.injectFault(kind, stepIndex);
    const [result] = await Promise.allSettled([operation(registry, martin)]);
    wasFaultReached = device.clearFault();
    await device.closeConnections();

    const relaunchedRegistry = await openProfileRegistry(device.platform);
    const profiles = await listProfiles(relaunchedRegistry);
    const state = await Promise.all(
      profiles.map((profile) => readProfileState(relaunchedRegistry, profile)),
    );
    await expectNoLeftovers(relaunchedRegistry, profiles, device.platform.keystore.secrets);
    outcomes.push({ error: result.status === 'rejected' ? result.reason : null, state });
    await device.closeConnections();
    device.platform.removeDirectory();
  }
  expect(outcomes.at(0)?.error).not.toBeNull();
  expect(outcomes.at(-1)?.error).toBeNull();
  return outcomes;
}

async function readProfileState(registry: ProfileRegistry, { id, name }: Profile) {
  const openWith = async (password: string) => ({
    password,
    ...(await openWithPassword(registry, id, password)),
  });
  const { password, database } = await openWith(DEMO_PASSWORD).catch(() =>
    openWith(OTHER_PASSWORD),
  );
  const entries = await database.getAll<{ description: string }>('SELECT description FROM entry');
  const migrated = (await getFormatVersion(database)) > LEDGER_MIGRATIONS.length;
  return { name, password, descriptions: entries.map((entry) => entry.description), migrated };
}

/** Every file belongs to a profile, and every keystore item opens one. */
async function expectNoLeftovers(
  { platform }: ProfileRegistry,
  profiles: Profile[],
  secrets: Map<string, string>,
) {
  const profileFiles = profiles.flatMap(({ dbFile }) => [dbFile, `${dbFile}.salt`]);
  const fileNames = await platform.storage.listFileNames();
  expect(fileNames.sort()).toEqual([...profileFiles, 'profiles.db'].sort());
  for (const [key, passphrase] of secrets) {
    const dbFile = key.replace('passphrase.', '');
    expect(profileFiles).toContain(dbFile);
    await expect(platform.storage.openDatabase(dbFile, passphrase)).resolves.toBeDefined();
  }
}
