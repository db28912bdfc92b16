import type { IsoDate } from '../src/domain/dates';
import type { ImportResult } from '../src/domain/imports/importPreview';
import { importStatement } from '../src/services/imports/importStatement';
import type { Ledger } from '../src/services/ledger/Ledger';
import { nodeCrypto } from './nodeCrypto';

export type TestRow = [date: IsoDate, amountCents: number, description: string];

/** Imports `rows` as one statement, with the preview's default choices. */
export function importRows(
  ledger: Ledger,
  accountId: number,
  rows: readonly TestRow[],
): Promise<ImportResult> {
  const statement = {
    accountNumber: null,
    isCreditCard: false,
    currencyCode: null,
    closingBalance: null,
    skippedRows: [],
    rows: rows.map(([date, amountCents, description], index) => ({
      rowNumber: index + 1,
      date,
      amountCents,
      description,
      fitId: null,
    })),
  };
  return importStatement(ledger, nodeCrypto, {
    fileName: 'statement.csv',
    format: 'csv',
    targets: [{ accountId, statement }],
  });
}
