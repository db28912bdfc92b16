import { buildIsoDate, type DateOrder } from '../dates';
import { MAX_DESCRIPTION_LENGTH } from '../entries';
import { parseAmountCents } from '../money';
import { normalizeSearchText } from '../text';

/** One word of a search. An entry matches it by its description, an amount or its date. */
export interface SearchTerm {
  text: string;
  amountCents: number | null;
  /** `YYYY-MM-DD`, with `?` for each digit that the user left open. */
  datePattern: string | null;
}

interface SearchNotation {
  dateOrder: DateOrder;
  exponent: number;
}

/** Validates a day and month typed without a year, 29 February included. */
const LEAP_YEAR = 2024;
const YEAR_FIRST_DATE = /^(?<year>\d{4})[-/](?<month>\d\d?)(?:[-/](?<day>\d\d?))?$/;
const MONTH_AND_YEAR = /^(?<month>\d\d?)[-/](?<year>\d{4})$/;
const DATE_FORMATS: Record<DateOrder, RegExp[]> = {
  dayFirst: [
    /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4}|\d\d)$/,
    /^(?<day>\d\d?)\/(?<month>\d\d?)\/?$/,
  ],
  monthFirst: [
    /^(?<month>\d\d?)[-/.](?<day>\d\d?)[-/.](?<year>\d{4}|\d\d)$/,
    /^(?<month>\d\d?)\/(?<day>\d\d?)\/?$/,
  ],
};

/** An entry must match every term. An amount may hold spaces when it is the whole search. */
export function parseJournalSearch(searchText: string, notation: SearchNotation): SearchTerm[] {
  const text = normalizeSearchText(searchText.slice(0, MAX_DESCRIPTION_LENGTH));
  if (text === '') return [];
  const isAmount = parseSearchAmount(text, notation.exponent) !== null;
  return (isAmount ? [text] : text.split(' ')).map((word) => ({
    text: word,
    amountCents: parseSearchAmount(word, notation.exponent),
    datePattern: parseDatePattern(word, notation.dateOrder),
  }));
}

/** Ignores the sign and a currency symbol, so that an amount can be typed as the Journal shows it. */
function parseSearchAmount(text: string, exponent: number): number | null {
  const cents = parseAmountCents(text.replace(/[€$£¥]/, ''), exponent);
  return cents ? Math.abs(cents) : null;
}

function parseDatePattern(text: string, dateOrder: DateOrder): string | null {
  const parts = [YEAR_FIRST_DATE, MONTH_AND_YEAR, ...DATE_FORMATS[dateOrder]]
    .map((format) => format.exec(text)?.groups)
    .find((groups) => groups !== undefined);
  if (!parts) return null;

  const { month = '', day } = parts;
  const year = parts.year?.padStart(4, '20');
  if (!buildIsoDate(Number(year ?? LEAP_YEAR), Number(month), Number(day ?? 1))) return null;
  return `${year ?? '????'}-${month.padStart(2, '0')}-${day?.padStart(2, '0') ?? '??'}`;
}
