import { useFormatters } from '../../contexts/FormattersContext';
import type { LedgerSummary } from '../../domain/backups';
import type { IsoDate } from '../../domain/dates';

export const SUMMARY_FIELDS = [
  'entryCount',
  'firstEntryDate',
  'lastEntryDate',
  'currencyCode',
] as const;

export function useSummaryValues(summary: LedgerSummary): Record<keyof LedgerSummary, string> {
  const { formatCount, formatDate } = useFormatters();
  const formatEntryDate = (date: IsoDate | null): string =>
    date ? formatDate(date, 'medium') : '—';
  return {
    entryCount: formatCount(summary.entryCount),
    firstEntryDate: formatEntryDate(summary.firstEntryDate),
    lastEntryDate: formatEntryDate(summary.lastEntryDate),
    currencyCode: summary.currencyCode,
  };
}
