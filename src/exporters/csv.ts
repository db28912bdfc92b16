import { formatPlainAmount } from '../domain/money';

/** Named after the regional settings of the spreadsheet that opens the file. */
export type CsvDialect = 'en' | 'fr';

export interface CsvFormat {
  dialect: CsvDialect;
  currencyExponent: number;
}

/** A string is text, a number is a count or an id, and null is an empty cell. */
export type CsvCell = string | number | { cents: number } | { ratio: number } | null;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

const SEPARATORS = {
  en: { delimiter: ',', decimal: '.' },
  fr: { delimiter: ';', decimal: ',' },
} as const;

/** Some spreadsheets skip leading spaces, and accept the full-width signs. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

export function formatCsvRows(rows: readonly (readonly CsvCell[])[], format: CsvFormat): string {
  const { delimiter } = SEPARATORS[format.dialect];
  return rows
    .map((row) => `${row.map((cell) => formatCell(cell, format)).join(delimiter)}\r\n`)
    .join('');
}

export function toAmountCell(cents: number | null | undefined): CsvCell {
  return typeof cents === 'number' ? { cents } : null;
}

function formatCell(cell: CsvCell, { dialect, currencyExponent }: CsvFormat): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return String(cell);
  if (typeof cell === 'string') {
    const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
    return `"${text.replace(/"/g, '""')}"`;
  }
  const { decimal } = SEPARATORS[dialect];
  if ('cents' in cell) return formatPlainAmount(cell.cents, currencyExponent, decimal);
  const tenthsOfPercent = Math.sign(cell.ratio) * Math.round(Math.abs(cell.ratio) * 1000);
  return formatPlainAmount(tenthsOfPercent, 1, decimal);
}
