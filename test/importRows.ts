import type { ImportResult } from '../src/domain/imports/importPreview';
import type { Ledger } from '../src/services/ledger/Ledger';
import { importTestStatement, type RowTuple } from './statementFiles';

/** Imports `rows` as one CSV statement, with the preview's default choices. */
export function importRows(
  ledger: Ledger,
  accountId: number,
  rows: RowTuple[],
): Promise<ImportResult> {
  return importTestStatement(ledger, rows, { accountId, fileName: 'statement.csv', format: 'csv' });
}
