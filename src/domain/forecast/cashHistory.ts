import type { Account } from '../accounts';
import type { IsoDate } from '../dates';
import type { Movement } from './movements';
import type { RecurringSeries } from './recurringSeries';

/** What the books say of the bank accounts and cards, from which the forecast is projected. */
export interface CashHistory {
  today: IsoDate;
  accountsById: ReadonlyMap<number, Account>;
  /** The first movement that was read, and the day up to which the main account is complete. */
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** From this day on, `pastMovements` holds every movement; before it, only rare payees'. */
  completeFromDate: IsoDate;
  /** Oldest first, without loan instalments. */
  pastMovements: readonly Movement[];
  futureMovements: readonly Movement[];
  /** By account id: the day up to which its books are complete. */
  observedDates: ReadonlyMap<number, IsoDate>;
  /** By account id: the date of the balance that the user or the bank gave. */
  knownBalanceDates: ReadonlyMap<number, IsoDate>;
  /** By account id: debits minus credits up to today. */
  balancesCents: ReadonlyMap<number, number>;
  seriesList: readonly RecurringSeries[];
}

export function getObservedDate(history: CashHistory, accountId: number): IsoDate {
  return history.observedDates.get(accountId) ?? history.lastDate;
}

/** The day that the account's balance describes: a balance can be given after the last import. */
export function getBalanceDate(history: CashHistory, accountId: number): IsoDate {
  const observedDate = getObservedDate(history, accountId);
  const knownDate = history.knownBalanceDates.get(accountId) ?? observedDate;
  return knownDate > observedDate && knownDate <= history.today ? knownDate : observedDate;
}

export function isCashAccount(history: CashHistory, accountId: number | null): boolean {
  return history.accountsById.get(accountId ?? 0)?.isCash ?? false;
}
