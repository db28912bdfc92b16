import { listAccounts } from '../../db/accounts/accounts';
import { getAccountTotals } from '../../db/accounts/accountTotals';
import { listDismissals } from '../../db/forecast/dismissals';
import {
  findEntryDate,
  listMovementRows,
  listOpeningBalanceDates,
  type MovementWindow,
} from '../../db/forecast/movements';
import { mapInChunks } from '../../domain/chunks';
import { indexById } from '../../domain/collections';
import { addDays, addMonths, getEarlierDate, getLaterDate } from '../../domain/dates';
import { getNetCents } from '../../domain/entries';
import { FORECAST_DAY_COUNT } from '../../domain/forecast/cashForecast';
import type { CashHistory } from '../../domain/forecast/cashHistory';
import { omitLoanMovements } from '../../domain/forecast/loanMovements';
import {
  findObservedDates,
  listTrackedAccounts,
  toMovement,
} from '../../domain/forecast/movements';
import { detectRecurringSeries } from '../../domain/forecast/recurringSeries';
import { getInstalmentToleranceCents } from '../../domain/loans/instalmentSplits';
import { getToday, type Ledger } from '../ledger/Ledger';
import { getLoanStatuses } from '../loans/loans';

/** Three payments of a yearly bill. */
const HISTORY_MONTH_COUNT = 37;
/** Very busy books are read in full only this far back, and never less than four months. */
const MAX_COMPLETE_ENTRY_COUNT = 5000;
const MIN_COMPLETE_MONTH_COUNT = 4;

/** Null when no bank account or card has moved yet. */
export async function loadCashHistory(ledger: Ledger): Promise<CashHistory | null> {
  const { db } = ledger;
  const today = getToday(ledger);
  const [accounts, loanStatuses, dismissals, totals, openingDates] = await Promise.all([
    listAccounts(db),
    getLoanStatuses(ledger),
    listDismissals(db),
    getAccountTotals(db, { endDate: today }),
    listOpeningBalanceDates(db),
  ]);
  const loanAccountIds = loanStatuses.map(({ loan }) => loan.accountId);
  const accountIds = listTrackedAccounts(accounts, loanAccountIds).map(({ id }) => id);
  const bounds = await getMovementWindow(ledger, accountIds);
  const movements = await mapInChunks(await listMovementRows(db, bounds), toMovement);

  const allPastMovements = movements.filter(({ date }) => date <= today);
  const { mainDate, datesByAccountId: observedDates } = findObservedDates(allPastMovements);
  const firstDate = allPastMovements[0]?.date;
  if (!mainDate || !firstDate) return null;

  const toleranceCents = getInstalmentToleranceCents(ledger.currency);
  const pastMovements = omitLoanMovements(allPastMovements, loanStatuses, toleranceCents);
  const accountsById = indexById(accounts);
  return {
    today,
    accountsById,
    firstDate,
    lastDate: mainDate,
    completeFromDate: bounds.completeFromDate,
    pastMovements,
    futureMovements: movements.slice(allPastMovements.length),
    observedDates,
    knownBalanceDates: new Map(openingDates.map(({ accountId, date }) => [accountId, date])),
    balancesCents: new Map([...totals].map(([id, total]) => [id, getNetCents(total)])),
    seriesList: detectRecurringSeries(pastMovements, { accountsById, observedDates, dismissals }),
  };
}

async function getMovementWindow(ledger: Ledger, accountIds: number[]): Promise<MovementWindow> {
  const today = getToday(ledger);
  const lastDate = (await findEntryDate(ledger.db, today, 0)) ?? today;
  const startDate = addMonths(lastDate, -HISTORY_MONTH_COUNT);
  const limitDate = (await findEntryDate(ledger.db, today, MAX_COMPLETE_ENTRY_COUNT)) ?? startDate;
  const completeFromDate = getEarlierDate(
    getLaterDate(startDate, limitDate),
    addMonths(lastDate, -MIN_COMPLETE_MONTH_COUNT),
  );
  return { accountIds, startDate, completeFromDate, endDate: addDays(today, FORECAST_DAY_COUNT) };
}
