import type { Entry } from '../domain/entries';
import { toAmountCell, type CsvCell } from './csv';
import { getExportedAccount, getExportedDescription, type ExportContext } from './ExportContext';

export function buildJournalHeader({ labels, currency }: ExportContext): CsvCell[] {
  return [
    labels.entryNumber,
    labels.date,
    labels.description,
    labels.code,
    labels.account,
    `${labels.debit} (${currency.code})`,
    `${labels.credit} (${currency.code})`,
  ];
}

/** One row per line. The lines of an entry share its number. */
export function buildJournalRows(context: ExportContext, entries: readonly Entry[]): CsvCell[][] {
  return entries.flatMap((entry) =>
    entry.lines.map(({ accountId, debitCents, creditCents }) => {
      const { code, name } = getExportedAccount(context, accountId);
      return [
        entry.id,
        entry.date,
        getExportedDescription(context, entry),
        code,
        name,
        toAmountCell(debitCents || null),
        toAmountCell(creditCents || null),
      ];
    }),
  );
}
