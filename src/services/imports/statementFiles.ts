import { findCsvMapping } from '../../db/imports/csvMappings';
import { getAccountIdsByNumber } from '../../db/imports/importBatches';
import type { DateOrder } from '../../domain/dates';
import type { ImportSource } from '../../domain/imports/importPreview';
import {
  assertStatementCurrency,
  hasProfileCurrency,
  MAX_FILE_BYTES,
} from '../../domain/imports/statement';
import { applySavedMapping, buildLayoutKey, type CsvFile } from '../../importers/csv/parseCsvFile';
import { assertFileSize } from '../../importers/importLimits';
import { parseStatementFile, type StatementFile } from '../../importers/parseStatementFile';
import type { UserFiles } from '../../platform/UserFiles';
import type { Ledger } from '../ledger/Ledger';

export interface PickedStatement {
  fileName: string;
  bytes: Uint8Array;
}

/** Null when the user cancels. Rejects a file that is too large before reading it. */
export async function pickStatement(userFiles: UserFiles): Promise<PickedStatement | null> {
  const pickedFile = await userFiles.pickFile();
  if (!pickedFile) return null;
  if (pickedFile.sizeBytes > MAX_FILE_BYTES) await pickedFile.discard();
  assertFileSize(pickedFile.sizeBytes);
  return { fileName: pickedFile.name, bytes: await pickedFile.readBytes() };
}

/** Rejects a file that has no statement in the profile's currency. */
export async function readStatementFile(
  { currency }: Ledger,
  bytes: Uint8Array,
  dateOrder: DateOrder,
): Promise<StatementFile> {
  const file = await parseStatementFile(bytes, { currency, dateOrder });
  if (!file.statements.some((statement) => hasProfileCurrency(statement, currency.code))) {
    for (const statement of file.statements) assertStatementCurrency(statement, currency.code);
  }
  return file;
}

/** For each statement of `file`, the account that last received its bank account number. */
export async function findRememberedAccounts(
  ledger: Ledger,
  file: StatementFile,
): Promise<(number | null)[]> {
  const accountIdsByNumber = await getAccountIdsByNumber(ledger.db);
  return file.statements.map((statement) =>
    hasProfileCurrency(statement, ledger.currency.code)
      ? (accountIdsByNumber.get(statement.accountNumber ?? '') ?? null)
      : null,
  );
}

/** `file` as the account's saved mapping reads it, or null when none fits. */
export async function applyAccountMapping(
  ledger: Ledger,
  file: CsvFile,
  accountId: number,
): Promise<CsvFile | null> {
  const savedMapping = await findCsvMapping(ledger.db, accountId);
  return savedMapping && applySavedMapping(file, savedMapping, ledger.currency);
}

/** `accountIds` holds the account of each statement of `file`, or null to leave it out. */
export function buildImportSource(
  fileName: string,
  file: StatementFile,
  accountIds: readonly (number | null)[],
): ImportSource {
  const targets = file.statements.flatMap((statement, index) => {
    const accountId = accountIds[index] ?? null;
    return accountId === null ? [] : { accountId, statement };
  });
  const csvMapping =
    file.format === 'csv' ? { mapping: file.mapping, layoutKey: buildLayoutKey(file) } : undefined;
  return { fileName, format: file.format, targets, csvMapping };
}
