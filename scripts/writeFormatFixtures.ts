import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_PASSWORD } from '../dev/demoLogin';
import { LEDGER_MIGRATIONS } from '../src/db/migrations/ledgerMigrations';
import { createBackup } from '../src/services/backup/createBackup';
import { closeProfile } from '../src/services/profiles/OpenProfile';
import { closeProfileRegistry } from '../src/services/profiles/openProfileRegistry';
import { createSqlCipherPlatformServices } from '../test/fakes/createSqlCipherPlatformServices';
import { postEntry } from '../test/createTestLedger';
import { launchWithProfile } from '../test/createTestProfile';

/** Writes the files of the current schema version. Never rerun it for a released version. */
async function writeFormatFixtures(): Promise<void> {
  const outputDirectory = `test/fixtures/format-${LEDGER_MIGRATIONS.length}`;
  const { platform, registry, openProfile } = await launchWithProfile(
    createSqlCipherPlatformServices(),
  );
  const { ledger } = openProfile;
  await postEntry(ledger, '2025-12-29', 'checking', 'salaries', 250_000, 'Salaire de décembre');
  await postEntry(ledger, '2026-01-05', 'groceries', 'checking', 4_235, 'Marché des Lices');
  await postEntry(ledger, '2026-02-11', 'fuel', 'checking', 6_010, 'Station du port');
  const backup = await createBackup(registry, openProfile, DEMO_PASSWORD);
  await closeProfile(openProfile);
  await closeProfileRegistry(registry);

  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(platform.directoryPath, join(outputDirectory, 'device'), { recursive: true });
  writeFileSync(join(outputDirectory, 'backup.foyer'), backup.file.bytes);
  platform.removeDirectory();
  console.log(`Wrote ${outputDirectory}`);
}

void writeFormatFixtures();
