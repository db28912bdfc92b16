import type { FixedAsset } from '../src/domain/fixedAssets/fixedAssets';
import type { LoanStatus } from '../src/domain/loans/loanStatus';
import { toLocalDate, type IsoDate } from '../src/domain/dates';
import { classifyEntries } from '../src/services/classify/classifyEntries';
import {
  createFixedAsset,
  getFixedAssets,
  type NewFixedAsset,
} from '../src/services/fixedAssets/fixedAssets';
import type { Ledger } from '../src/services/ledger/Ledger';
import { createLoan, getLoanStatuses, type NewLoan } from '../src/services/loans/loans';
import { ACCOUNT_IDS } from './createTestLedger';
import { importRows } from './importRows';
import type { RowTuple } from './statementFiles';

/**
 * Pays 965.09 and 30.00 of insurance on the 5th. On the test ledger's today, 2026-06-15, 72
 * instalments are past and 146,160.69 remains; the next is 782.39 principal and 182.70 interest.
 */
export const MORTGAGE: NewLoan = {
  name: 'Mortgage',
  principalCents: 200_000_00,
  annualRatePct: 1.5,
  termMonths: 240,
  startDate: '2020-06-05',
  payingAccountId: ACCOUNT_IDS.checking,
  insuranceCents: 30_00,
};

export const CAR: NewFixedAsset = {
  name: 'Car',
  kind: 'vehicle',
  acquiredOn: '2024-03-10',
  costCents: 20_000_00,
};

export async function addLoan(ledger: Ledger, changes: Partial<NewLoan> = {}) {
  const id = await createLoan(ledger, { ...MORTGAGE, ...changes });
  return (await getLoanStatus(ledger, id)).loan;
}

export async function getLoanStatus(ledger: Ledger, id: number): Promise<LoanStatus> {
  return (await getLoanStatuses(ledger)).find(({ loan }) => loan.id === id)!;
}

export async function addFixedAsset(ledger: Ledger, changes: Partial<NewFixedAsset> = {}) {
  return getFixedAsset(ledger, await createFixedAsset(ledger, { ...CAR, ...changes }));
}

export async function getFixedAsset(ledger: Ledger, id: number): Promise<FixedAsset> {
  return (await getFixedAssets(ledger)).find((asset) => asset.id === id)!;
}

/** Imports one row into the current account, and classifies it to `accountId`. */
export async function importAndClassify(ledger: Ledger, row: RowTuple, accountId: number) {
  await importRows(ledger, ACCOUNT_IDS.checking, [row]);
  const entries = await ledger.db.getAll<{ id: number }>(
    'SELECT id FROM entry WHERE import_batch_id NOTNULL',
  );
  await classifyEntries(ledger, {
    choices: [{ entryIds: entries.map(({ id }) => id), accountId }],
  });
}

export function setToday(ledger: Ledger, today: IsoDate): void {
  ledger.clock = { getNow: () => toLocalDate(today) };
}
