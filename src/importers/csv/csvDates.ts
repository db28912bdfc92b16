import { buildIsoDate, type DateOrder, type IsoDate } from '../../domain/dates';
import { normalizeSearchText } from '../../domain/text';

const MAX_DATE_LENGTH = 60;
const MONTH_NAMES = [
  'january janvier',
  'february fevrier',
  'march mars',
  'april avril',
  'may mai',
  'june juin jun',
  'july juillet jul',
  'august aout',
  'september septembre',
  'october octobre',
  'november novembre',
  'december decembre',
].map((names) => names.split(' '));
const TIME_SUFFIX = /(?:t|[\s,-]+(?:a |at )?)\d{1,2}[:h]\d{2}.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun|lun|mar|mer|jeu|ven|sam|dim)/;
const FILLER_WORDS = ['er', 'st', 'nd', 'rd', 'th', 'of', 'le'];
const NUMERIC_DATE = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})$/;
const COMPACT_YEAR_FIRST = /^((?:19|20)\d\d)([01]\d)(\d\d)(?:\d{6})?$/;
const COMPACT_YEAR_LAST = /^([0-3]\d)([0-3]\d)(20\d\d)$/;

interface DateParts {
  year: number;
  /** When `isOrderKnown` is false, `month` and `day` are as a month-first reader sees them. */
  month: number;
  day: number;
  isOrderKnown: boolean;
}

/** `order` only applies to numeric dates that end with the year. */
export function parseCsvDate(text: string, order: DateOrder): IsoDate | null {
  const parts = splitDateText(text);
  return parts && buildDate(parts, order);
}

/** True for text with the shape of a date, even one that does not exist. */
export function isDateText(text: string): boolean {
  return splitDateText(text) !== null;
}

/** The only order in which `text` is a date, `either` for both, and null when order is moot. */
export function detectDateOrder(text: string): DateOrder | 'either' | null {
  const parts = splitDateText(text);
  if (!parts || parts.isOrderKnown) return null;
  const isDayFirst = buildDate(parts, 'dayFirst') !== null;
  const isMonthFirst = buildDate(parts, 'monthFirst') !== null;
  if (isDayFirst) return isMonthFirst ? 'either' : 'dayFirst';
  return isMonthFirst ? 'monthFirst' : null;
}

/** `word` is lower case without accents, in full or cut to three letters or more. */
export function findMonthNumber(word: string): number | null {
  if (word.length < 3 || word === 'jui') return null;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1 || null;
}

function buildDate({ year, month, day, isOrderKnown }: DateParts, order: DateOrder) {
  const isSwapped = !isOrderKnown && order === 'dayFirst';
  return isSwapped ? buildIsoDate(year, day, month) : buildIsoDate(year, month, day);
}

function splitDateText(text: string): DateParts | null {
  const tokens = tokenizeDate(text);
  if (tokens.length !== 3) return null;
  const [first = '', second = '', third = ''] = tokens;

  if (/^(?:19|2\d)\d\d$/.test(first)) {
    const month = findMonthNumber(second) ?? parseDayOrMonth(second);
    return joinParts(Number(first), month, parseDayOrMonth(third), true);
  }
  if (!/^(?:19|2\d)?\d\d$/.test(third)) return null;
  const year = Number(third.length === 2 ? `20${third}` : third);
  const leadingMonth = findMonthNumber(first);
  if (leadingMonth) return joinParts(year, leadingMonth, parseDayOrMonth(second), true);
  const middleMonth = findMonthNumber(second);
  if (middleMonth) return joinParts(year, middleMonth, parseDayOrMonth(first), true);
  return joinParts(year, parseDayOrMonth(first), parseDayOrMonth(second), false);
}

function tokenizeDate(text: string): string[] {
  const numericMatch = NUMERIC_DATE.exec(text);
  if (numericMatch) return numericMatch.slice(1);
  if (text.length > MAX_DATE_LENGTH || !/\d\d/.test(text)) return [];

  const dateText = normalizeSearchText(text).replace(TIME_SUFFIX, '');
  const compactMatch = COMPACT_YEAR_FIRST.exec(dateText) ?? COMPACT_YEAR_LAST.exec(dateText);
  if (compactMatch) return compactMatch.slice(1);

  const tokens = (dateText.match(/\d+|[a-z]+/g) ?? []).filter(
    (token) => !FILLER_WORDS.includes(token),
  );
  return tokens.length === 4 && WEEKDAY.test(dateText) ? tokens.slice(1) : tokens;
}

function parseDayOrMonth(token: string): number | null {
  return /^\d{1,2}$/.test(token) ? Number(token) : null;
}

function joinParts(year: number, month: number | null, day: number | null, isOrderKnown: boolean) {
  return month === null || day === null ? null : { year, month, day, isOrderKnown };
}
