import { deleteDismissalById, insertDismissal } from '../../db/forecast/dismissals';
import { yieldToEventLoop } from '../../domain/chunks';
import { addDays } from '../../domain/dates';
import {
  buildCashForecast,
  FORECAST_DAY_COUNT,
  type CashForecast,
} from '../../domain/forecast/cashForecast';
import { MAX_HISTORY_AGE_IN_DAYS } from '../../domain/forecast/movements';
import type { RecurringSeries, SeriesReference } from '../../domain/forecast/recurringSeries';
import type { Ledger } from '../ledger/Ledger';
import { runLedgerCommand } from '../ledger/runLedgerCommand';
import { listUpcomingInstalments } from '../loans/instalments';
import { loadCashHistory } from './loadCashHistory';

export interface CashOutlook {
  /** Ordered by next date, stopped and dismissed ones included. */
  seriesList: readonly RecurringSeries[];
  forecast: CashForecast;
}

/** The recurring payments and the 90-day forecast. It writes nothing. */
export async function getCashOutlook(ledger: Ledger): Promise<CashOutlook> {
  const history = await loadCashHistory(ledger);
  if (!history) return { seriesList: [], forecast: { status: 'shortHistory', progress: 0 } };
  // Detection and projection each take a while on busy books, so they run as two tasks.
  await yieldToEventLoop();
  const instalments = await listUpcomingInstalments(ledger, {
    startDate: addDays(history.lastDate, -MAX_HISTORY_AGE_IN_DAYS),
    endDate: addDays(history.today, FORECAST_DAY_COUNT),
  });
  return { seriesList: history.seriesList, forecast: buildCashForecast(history, instalments) };
}

/** `payment` is any payment of the series. */
export function dismissSeries(ledger: Ledger, payment: SeriesReference): Promise<void> {
  return runLedgerCommand(ledger, { action: 'dismissSeries' }, (db) =>
    insertDismissal(db, payment),
  );
}

export function restoreSeries(ledger: Ledger, dismissalId: number): Promise<void> {
  return runLedgerCommand(ledger, { action: 'restoreSeries' }, (db) =>
    deleteDismissalById(db, dismissalId),
  );
}
