/** A calendar date with no time zone: `YYYY-MM-DD`. Text order is date order. */
export type IsoDate = string;

/** A calendar month: `YYYY-MM`. */
export type IsoMonth = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export type DateOrder = 'dayFirst' | 'monthFirst';

export const MILLISECONDS_PER_DAY = 86_400_000;
const MONTH_FIRST_REGIONS = ['US', 'AS', 'FM', 'GU', 'MH', 'MP', 'PH', 'PR', 'UM', 'VI'];

export function getDateOrder(regionCode: string | null): DateOrder {
  return MONTH_FIRST_REGIONS.includes(regionCode ?? '') ? 'monthFirst' : 'dayFirst';
}

/** `month` is 1 to 12. Returns null when the date does not exist. */
export function buildIsoDate(year: number, month: number, day: number): IsoDate | null {
  const exists = year >= 1000 && year <= 9999 && month >= 1 && month <= 12 && day >= 1;
  return exists && day <= countDaysInMonth(year, month) ? joinDateParts(year, month, day) : null;
}

export function isIsoDate(text: string): boolean {
  const { year, month, day } = splitDate(text);
  return buildIsoDate(year, month, day) === text;
}

export function splitDate(date: IsoDate): { year: number; month: number; day: number } {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** The calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date): IsoDate {
  return joinDateParts(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Noon on `date` in the device's time zone, which no daylight-saving change moves off that day. */
export function toLocalDate(date: IsoDate): Date {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, 12);
}

/** Days since 1970-01-01. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): IsoDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function isWeekend(dayNumber: number): boolean {
  // Day 0, 1970-01-01, was a Thursday, so days 2 and 3 are a Saturday and a Sunday.
  return dayNumber % 7 === 2 || dayNumber % 7 === 3;
}

/** Moves a Saturday or a Sunday to the next Monday (`direction` 1) or the previous Friday (-1). */
export function shiftOffWeekend(date: IsoDate, direction: number): IsoDate {
  return isWeekend(toDayNumber(date)) ? shiftOffWeekend(addDays(date, direction), direction) : date;
}

/** Keeps the day of the month, clamped to the last day of the resulting month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  const { year, month, day } = splitDate(date);
  const monthIndex = year * 12 + month - 1 + monthCount;
  const resultYear = Math.floor(monthIndex / 12);
  const resultMonth = (monthIndex % 12) + 1;
  const lastDay = countDaysInMonth(resultYear, resultMonth);
  return joinDateParts(resultYear, resultMonth, Math.min(day, lastDay));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Sorts the earlier date first. */
export function compareDates(first: IsoDate, second: IsoDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function toIsoMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return toIsoMonth(addMonths(`${month}-01`, monthCount));
}

export function getMonthRange(month: IsoMonth): DateRange {
  const startDate = `${month}-01`;
  const parts = splitDate(startDate);
  return { startDate, endDate: `${month}-${countDaysInMonth(parts.year, parts.month)}` };
}

/** Every month that `range` overlaps, in order. */
export function listMonths(range: DateRange): IsoMonth[] {
  const start = splitDate(range.startDate);
  const end = splitDate(range.endDate);
  const monthCount = (end.year - start.year) * 12 + end.month - start.month + 1;
  return Array.from({ length: monthCount }, (_, index) =>
    toIsoMonth(addMonths(range.startDate, index)),
  );
}

/** A date before 1970 or over a year ahead is probably a typing error. */
export function isImplausibleDate(date: IsoDate, today: IsoDate): boolean {
  return date < '1970-01-01' || date > addMonths(today, 12);
}

function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

function joinDateParts(year: number, month: number, day: number): IsoDate {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}
