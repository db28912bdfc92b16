import { listAccounts } from '../../db/accounts/accounts';
import { getAccountTotals } from '../../db/accounts/accountTotals';
import { listEntriesById } from '../../db/entries/entries';
import { listEntryIdsByDescription, listTypedEntryIds } from '../../db/journal/entryHistory';
import { getLedgerDates } from '../../db/ledger/fiscalYears';
import { indexById } from '../../domain/collections';
import { getEarlierDate, shiftMonth, toIsoMonth } from '../../domain/dates';
import type { Entry } from '../../domain/entries';
import {
  chooseDefaultAccount,
  rankCategories,
  type EntryDefaults,
} from '../../domain/journal/entryDefaults';
import type { SimpleKind } from '../../domain/journal/entryForm';
import { normalizeSearchText } from '../../domain/text';
import { getToday, type Ledger } from '../ledger/Ledger';

const TYPED_ENTRY_COUNT = 100;
const USAGE_MONTH_COUNT = 12;
const SUGGESTION_COUNT = 3;
const MIN_PREFIX_LENGTH = 2;

/** Usage counts over the last year of the books, so that an old habit fades. */
export async function getEntryDefaults(ledger: Ledger): Promise<EntryDefaults> {
  const { db } = ledger;
  const today = getToday(ledger);
  const lastDate = getEarlierDate((await getLedgerDates(db)).lastEntryDate ?? today, today);
  const startMonth = shiftMonth(toIsoMonth(lastDate), -USAGE_MONTH_COUNT);
  const totals = await getAccountTotals(db, { startDate: `${startMonth}-01` });
  const accounts = await listAccounts(db);
  const typedEntries = await listEntriesById(db, await listTypedEntryIds(db, TYPED_ENTRY_COUNT));

  const chooseAccount = (kind: SimpleKind): number | null =>
    chooseDefaultAccount(kind, typedEntries, indexById(accounts), totals);
  return {
    accountIds: {
      expense: chooseAccount('expense'),
      income: chooseAccount('income'),
      transfer: chooseAccount('transfer'),
    },
    categoryIds: {
      expense: rankCategories(accounts, 'expense', totals),
      income: rankCategories(accounts, 'income', totals),
    },
  };
}

/** Earlier entries whose description completes `typedText`, one for each description. */
export async function suggestEntries({ db }: Ledger, typedText: string): Promise<Entry[]> {
  const prefix = normalizeSearchText(typedText);
  if (prefix.length < MIN_PREFIX_LENGTH) return [];
  return listEntriesById(db, await listEntryIdsByDescription(db, prefix, SUGGESTION_COUNT));
}
