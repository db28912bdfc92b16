// Imports the files in order into one account of a new in-memory profile, with the default choices
// of the review, and prints one JSON line per file.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import {
  type Currency,
  DEFAULT_CURRENCY_CODE,
  findCurrency,
  getCurrency,
} from '../src/domain/currencies';
import { type DateOrder, toIsoDate } from '../src/domain/dates';
import { parseStatementFile } from '../src/importers/parseStatementFile';
import { importStatement } from '../src/services/imports/importStatement';
import { applyAccountMapping, buildImportSource } from '../src/services/imports/statementFiles';
import type { Ledger } from '../src/services/ledger/Ledger';
import { ACCOUNT_IDS, createTestLedger } from '../test/createTestLedger';
import { nodeCrypto } from '../test/fakes/nodeCrypto';
import { describeRefusal, parseStatementArguments } from './statementArguments';

/** The first currency that a file names. */
async function findProfileCurrency(filePaths: string[], dateOrder: DateOrder): Promise<Currency> {
  const currency = getCurrency(DEFAULT_CURRENCY_CODE);
  for (const filePath of filePaths) {
    const file = await parseStatementFile(readFileSync(filePath), { currency, dateOrder }).catch(
      describeRefusal,
    );
    const namedCurrency =
      'error' in file ? undefined : findCurrency(file.statements[0]?.currencyCode ?? '');
    if (namedCurrency) return namedCurrency;
  }
  return currency;
}

async function importFile(ledger: Ledger, filePath: string, dateOrder: DateOrder): Promise<object> {
  const { currency } = ledger;
  const parsedFile = await parseStatementFile(readFileSync(filePath), { currency, dateOrder });
  const accountId = ACCOUNT_IDS.checking;
  const remappedFile =
    parsedFile.format === 'csv' ? await applyAccountMapping(ledger, parsedFile, accountId) : null;
  const file = remappedFile ?? parsedFile;
  const accountIds = file.statements.map(() => accountId);
  const source = buildImportSource(basename(filePath), file, accountIds);
  const { createdCount, duplicateCount } = await importStatement(ledger, nodeCrypto, source);
  return { createdCount, duplicateCount };
}

async function importStatements(): Promise<void> {
  const { dateOrder, filePaths } = parseStatementArguments();
  const { code } = await findProfileCurrency(filePaths, dateOrder);
  const ledger = await createTestLedger({ currencyCode: code, today: toIsoDate(new Date()) });
  for (const filePath of filePaths) {
    console.log(
      JSON.stringify(await importFile(ledger, filePath, dateOrder).catch(describeRefusal)),
    );
  }
}

void importStatements();
