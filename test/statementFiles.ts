import { getCurrency } from '../src/domain/currencies';
import type { DateOrder } from '../src/domain/dates';
import type { ImportRequest } from '../src/domain/imports/importPreview';
import type { Statement } from '../src/domain/imports/statement';
import { parseStatementFile } from '../src/importers/parseStatementFile';
import { importStatement } from '../src/services/imports/importStatement';
import type { Ledger } from '../src/services/ledger/Ledger';
import { ACCOUNT_IDS } from './createTestLedger';
import { nodeCrypto } from './fakes/nodeCrypto';

export type RowTuple = [date: string, amountCents: number, description: string, fitId?: string];

/** Parses text as a UTF-8 file, or bytes as they are. */
export function parseTestFile(
  content: string | Uint8Array,
  { currencyCode = 'EUR', dateOrder = 'dayFirst' as DateOrder } = {},
) {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return parseStatementFile(bytes, { currency: getCurrency(currencyCode), dateOrder });
}

export function listRowTuples({ rows }: Statement): RowTuple[] {
  return rows.map(({ date, amountCents, description }) => [date, amountCents, description]);
}

export function buildStatement(rows: RowTuple[], fields: Partial<Statement> = {}): Statement {
  return {
    accountNumber: null,
    isCreditCard: false,
    currencyCode: null,
    closingBalance: null,
    skippedRows: [],
    rows: rows.map(([date, amountCents, description, fitId = null], index) => ({
      rowNumber: index + 1,
      date,
      amountCents,
      description,
      fitId,
    })),
    ...fields,
  };
}

type RequestOptions = Partial<ImportRequest> & { accountId?: number; fields?: Partial<Statement> };

/** An OFX import into the checking account, unless `options` says otherwise. */
export function buildImportRequest(
  rows: RowTuple[],
  { accountId = ACCOUNT_IDS.checking, fields, ...request }: RequestOptions = {},
): ImportRequest {
  const targets = [{ accountId, statement: buildStatement(rows, fields) }];
  return { fileName: 'statement.ofx', format: 'ofx', targets, ...request };
}

export function importTestStatement(ledger: Ledger, rows: RowTuple[], options?: RequestOptions) {
  return importStatement(ledger, nodeCrypto, buildImportRequest(rows, options));
}
