import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { listAccounts } from '../../db/accounts/accounts';
import { withSmallPageCache } from '../../db/ledger/settings';
import { readEntryPages } from '../../db/reports/entryPages';
import { nameAccounts } from '../../domain/accountNames';
import { indexById } from '../../domain/collections';
import type { DateRange } from '../../domain/dates';
import type { Entry } from '../../domain/entries';
import { getFiscalYearLabel, getFiscalYearRange } from '../../domain/fiscalYears';
import type { ExportKind, ReportKind } from '../../domain/reports/exportKinds';
import type { Language } from '../../domain/text';
import { createByteWriter } from '../../exporters/createByteWriter';
import { BYTE_ORDER_MARK, formatCsvRows, type CsvCell, type CsvDialect } from '../../exporters/csv';
import type { ExportContext } from '../../exporters/ExportContext';
import {
  buildHledgerAccountNames,
  formatHledgerDirectives,
  formatHledgerEntries,
} from '../../exporters/hledger';
import { buildJournalHeader, buildJournalRows } from '../../exporters/journalTable';
import {
  buildBalanceSheetTable,
  buildProfitAndLossTable,
  buildTrialBalanceTable,
  buildUnclassifiedNote,
} from '../../exporters/reportTables';
import { en } from '../../i18n/en';
import { fr } from '../../i18n/fr';
import type { OutputFile } from '../../platform/UserFiles';
import { getToday, type Ledger } from '../ledger/Ledger';
import { getUnclassifiedSummary } from '../reports/dashboard';
import { getBalanceSheet, getProfitAndLoss, getTrialBalance } from '../reports/reports';

export type ExportRequest = { language: Language } & (
  | { kind: 'hledger' }
  /** A null `fiscalYearId` exports every year. */
  | { kind: 'journal'; dialect: CsvDialect; fiscalYearId: number | null }
  | { kind: ReportKind; dialect: CsvDialect; fiscalYearId: number }
);

const RESOURCES = { en, fr };

/** The file is not encrypted, and its amounts are never masked. */
export async function createExportFile(
  ledger: Ledger,
  request: ExportRequest,
): Promise<OutputFile> {
  const context = await createContext(ledger, request.language);
  if (request.kind === 'hledger') {
    const name = `${getFileStem(ledger, request, null)}.journal`;
    // Android appends ".txt" to the name of a text/plain file.
    const mimeType = 'application/octet-stream';
    return { name, mimeType, bytes: await encodeHledgerJournal(ledger, context) };
  }

  const formatRows = (rows: readonly CsvCell[][]): string =>
    formatCsvRows(rows, { dialect: request.dialect, currencyExponent: ledger.currency.exponent });
  const name = `${getFileStem(ledger, request, request.fiscalYearId)}.csv`;
  if (request.kind !== 'journal') {
    const rows = await buildReportTable(ledger, context, request.kind, request.fiscalYearId);
    const bytes = utf8fromStringLoose(BYTE_ORDER_MARK + formatRows(rows));
    return { name, mimeType: 'text/csv', bytes };
  }

  const { fiscalYearId } = request;
  const bytes = await encodeEntries(
    ledger,
    fiscalYearId === null ? {} : getFiscalYearRange(fiscalYearId, ledger.fiscalYearStartMonth),
    BYTE_ORDER_MARK + formatRows([buildJournalHeader(context)]),
    (entries) => formatRows(buildJournalRows(context, entries)),
  );
  return { name, mimeType: 'text/csv', bytes };
}

async function createContext(ledger: Ledger, language: Language): Promise<ExportContext> {
  const { common, dataExport } = RESOURCES[language];
  return {
    accountsById: indexById(nameAccounts(await listAccounts(ledger.db), language)),
    currency: ledger.currency,
    labels: { ...common, ...common.accountTypes, ...dataExport.labels },
  };
}

function getFileStem(
  ledger: Ledger,
  { kind, language }: { kind: ExportKind; language: Language },
  fiscalYearId: number | null,
): string {
  const period =
    fiscalYearId === null
      ? getToday(ledger)
      : getFiscalYearLabel(fiscalYearId, ledger.fiscalYearStartMonth).replace('–', '-');
  return `foyer-${RESOURCES[language].dataExport.fileNames[kind]}-${period}`;
}

async function buildReportTable(
  ledger: Ledger,
  exportContext: ExportContext,
  kind: ReportKind,
  fiscalYearId: number,
): Promise<CsvCell[][]> {
  const startMonth = ledger.fiscalYearStartMonth;
  const context = {
    ...exportContext,
    yearLabel: getFiscalYearLabel(fiscalYearId, startMonth),
    priorYearLabel: getFiscalYearLabel(fiscalYearId - 1, startMonth),
  };
  const buildTable = {
    balanceSheet: async () =>
      buildBalanceSheetTable(context, await getBalanceSheet(ledger, fiscalYearId)),
    profitAndLoss: async () =>
      buildProfitAndLossTable(context, await getProfitAndLoss(ledger, fiscalYearId)),
    trialBalance: async () =>
      buildTrialBalanceTable(context, await getTrialBalance(ledger, fiscalYearId)),
  }[kind];
  const range = getFiscalYearRange(fiscalYearId, startMonth);
  const unclassifiedRange = kind === 'profitAndLoss' ? range : { endDate: range.endDate };
  const unclassified = await getUnclassifiedSummary(ledger, unclassifiedRange);
  return [...(await buildTable()), ...buildUnclassifiedNote(context, unclassified)];
}

function encodeHledgerJournal(ledger: Ledger, context: ExportContext): Promise<Uint8Array> {
  const namesById = buildHledgerAccountNames([...context.accountsById.values()]);
  return encodeEntries(ledger, {}, formatHledgerDirectives(context, namesById), (entries) =>
    formatHledgerEntries(context, namesById, entries),
  );
}

/** Encodes page by page, so that memory holds the file's bytes but never all its entries or text. */
async function encodeEntries(
  ledger: Ledger,
  range: Partial<DateRange>,
  header: string,
  formatPage: (entries: Entry[]) => string,
): Promise<Uint8Array> {
  const writer = createByteWriter(utf8fromStringLoose(header));
  await ledger.db.transaction((db) =>
    withSmallPageCache(db, () =>
      readEntryPages(db, range, (entries, progress) =>
        writer.append(utf8fromStringLoose(formatPage(entries)), progress),
      ),
    ),
  );
  return writer.getBytes();
}
