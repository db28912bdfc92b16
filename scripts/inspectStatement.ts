// Prints what the importer reads in each file, as one JSON line per file.
import { readFileSync } from 'node:fs';

import { DEFAULT_CURRENCY_CODE, getCurrency } from '../src/domain/currencies';
import type { DateOrder } from '../src/domain/dates';
import { parseStatementFile } from '../src/importers/parseStatementFile';
import { describeRefusal, parseStatementArguments } from './statementArguments';

async function inspectStatement(filePath: string, dateOrder: DateOrder): Promise<object> {
  const currency = getCurrency(DEFAULT_CURRENCY_CODE);
  const file = await parseStatementFile(readFileSync(filePath), { currency, dateOrder });
  const ambiguities = file.format === 'csv' ? file.ambiguities : [];
  return {
    ...(ambiguities.length > 0 && { ambiguities }),
    statements: file.statements.map(({ currencyCode, closingBalance, rows }) => ({
      currency: currencyCode,
      closingBalanceCents: closingBalance?.amountCents ?? null,
      rows: rows.map(({ date, amountCents, description }) => ({ date, amountCents, description })),
    })),
    invalidRowCount: file.statements.flatMap(({ skippedRows }) => skippedRows).length,
  };
}

async function inspectStatements(): Promise<void> {
  const { dateOrder, filePaths } = parseStatementArguments();
  for (const filePath of filePaths) {
    const result = await inspectStatement(filePath, dateOrder).catch(describeRefusal);
    console.log(JSON.stringify(result));
  }
}

void inspectStatements();
