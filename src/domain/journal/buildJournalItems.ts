import { groupByKey } from '../collections';
import type { IsoDate } from '../dates';
import { sumCents } from '../money';
import type { JournalPage, JournalRow } from './journal';

export type JournalItem =
  | { type: 'day'; date: IsoDate; totalCents: number }
  | { type: 'entry'; row: JournalRow; isFirst: boolean; isLast: boolean };

/** The loaded pages as one flat list: each day's header, then its rows. */
export function buildJournalItems(pages: readonly JournalPage[]): JournalItem[] {
  const splitDayTotals = new Map(
    pages.map((page) => [page.nextCursor?.date, page.splitDayTotalCents]),
  );
  const rowsByDate = groupByKey(
    pages.flatMap((page) => page.rows),
    (row) => row.date,
  );
  return [...rowsByDate].flatMap(([date, rows]): JournalItem[] => [
    {
      type: 'day',
      date,
      totalCents: splitDayTotals.get(date) ?? sumCents(rows, (row) => row.amountCents),
    },
    ...rows.map((row, index) => ({
      type: 'entry' as const,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);
}
