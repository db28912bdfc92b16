import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../contexts/LedgerContext';
import type { AccountColor } from '../../domain/accounts';
import type { DateRange } from '../../domain/dates';
import type { JournalDrillDown } from '../../domain/journal/journalDrillDown';
import { getAccountDrillDown } from '../../domain/reports/drillDowns';
import type { ComparedAmount, ReportRow } from '../../domain/reports/reportRows';

export interface DisplayRow extends ComparedAmount {
  key: string;
  name: string;
  icon?: string;
  color: AccountColor;
  /** Null when no single selection of entries gives the amount. */
  drillDown: JournalDrillDown | null;
  children: DisplayRow[];
}

/** Returns the function that gives report rows their names and their drill-downs. */
export function useDisplayRows(
  range: DateRange,
  priorRange: DateRange | null = null,
): (rows: readonly ReportRow[]) => DisplayRow[] {
  const { t } = useTranslation();
  const { accountsById } = useAccounts();

  function toDisplayRows(rows: readonly ReportRow[]): DisplayRow[] {
    return rows.flatMap((row) => {
      const account = accountsById.get(row.accountId);
      if (!account) return [];
      const { name, icon, color } = account;
      const entriesRange = row.hasCurrentLines ? range : (priorRange ?? range);
      return {
        key: `${account.id}${row.isOwnLines ? '-own' : ''}`,
        name: row.isOwnLines ? t('reports.ownLines', { name }) : name,
        icon,
        color,
        amountCents: row.amountCents,
        priorCents: row.priorCents,
        drillDown: getAccountDrillDown(account, entriesRange, row.isOwnLines),
        children: toDisplayRows(row.children),
      };
    });
  }
  return toDisplayRows;
}
