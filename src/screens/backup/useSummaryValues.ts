import { useFormatters } from '../../contexts/FormattersContext';
import type { LedgerSummary } from '../../domain/backups';
import type { IsoDate } from '../../domain/dates';
import { useLayout } from '../../theme';

export const SUMMARY_FIELDS = [
  'entryCount',
  'firstEntryDate',
  'lastEntryDate',
  'currencyCode',
] as const;

export function useSummaryValues(summary: LedgerSummary): Record<keyof LedgerSummary, string> {
  const { formatCount, formatDate } = useFormatters();
  const dateStyle = useLayout().isNarrow ? 'short' : 'medium';
  const formatEntryDate = (date: IsoDate | null): string =>
    date ? formatDate(date, dateStyle) : '—';
  return {
    entryCount: formatCount(summary.entryCount),
    firstEntryDate: formatEntryDate(summary.firstEntryDate),
    lastEntryDate: formatEntryDate(summary.lastEntryDate),
    currencyCode: summary.currencyCode,
  };
}
