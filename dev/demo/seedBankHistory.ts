import { addMonths } from '../../src/domain/dates';
import type { Statement } from '../../src/domain/imports/statement';
import type { CryptoProvider } from '../../src/platform/CryptoProvider';
import { importStatement } from '../../src/services/imports/importStatement';
import type { Ledger } from '../../src/services/ledger/Ledger';
import type { Household, HouseholdTransaction, OwnAccountKey } from '../../test/household/types';
import { writeTransactions, type HouseholdAccountIds } from '../../test/household/writeHousehold';

const UNCLASSIFIED_PURCHASE_COUNT = 10;
const IMPORTED_MONTH_COUNT = 2;

const STATEMENT_FILES: { fileName: string; accountKey: OwnAccountKey; accountNumber: string }[] = [
  { fileName: 'credit-mutuel.ofx', accountKey: 'checking', accountNumber: '00020418701' },
  { fileName: 'boursobank.ofx', accountKey: 'secondChecking', accountNumber: '00040753962' },
];

/**
 * Posts the classified history, then imports the last months of both current accounts. The import
 * links the rows that have an entry, and creates the others against the suspense account.
 */
export async function seedBankHistory(
  ledger: Ledger,
  crypto: CryptoProvider,
  accountIds: HouseholdAccountIds,
  { transactions, endDate }: Household,
): Promise<void> {
  const unclassified = selectUnclassified(transactions);
  const classified = transactions.filter((row) => !unclassified.has(row));
  await writeTransactions(ledger, accountIds, classified);

  const importStartDate = addMonths(endDate, -IMPORTED_MONTH_COUNT);
  const recentRows = transactions.filter((row) => row.date >= importStartDate);
  for (const { fileName, accountKey, accountNumber } of STATEMENT_FILES) {
    const rows = recentRows.filter((row) => row.accountKey === accountKey);
    const target = {
      accountId: accountIds[accountKey],
      statement: toStatement(accountNumber, rows),
    };
    await importStatement(ledger, crypto, { fileName, format: 'ofx', targets: [target] });
  }
}

/** Every other one of the latest purchases, and both sides of the latest transfer between banks. */
function selectUnclassified(transactions: HouseholdTransaction[]): Set<HouseholdTransaction> {
  const purchases = transactions
    .filter((row) => row.accountKey === 'checking' && !row.seriesId && !row.transferId)
    .slice(-2 * UNCLASSIFIED_PURCHASE_COUNT)
    .filter((_, index) => index % 2 === 0);
  const transferSides = transactions
    .filter((row) => row.transferId?.startsWith('secondChecking'))
    .slice(-2);
  return new Set([...purchases, ...transferSides]);
}

function toStatement(accountNumber: string, transactions: HouseholdTransaction[]): Statement {
  return {
    accountNumber,
    isCreditCard: false,
    currencyCode: 'EUR',
    closingBalance: null,
    rows: transactions.map(({ date, amountCents, description }, index) => ({
      rowNumber: index + 1,
      date,
      amountCents,
      description,
      fitId: `${accountNumber}-${index + 1}`,
    })),
    skippedRows: [],
  };
}
