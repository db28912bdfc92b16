import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import {
  splitDate,
  toLocalDate,
  type DateOrder,
  type IsoDate,
  type IsoMonth,
} from '../domain/dates';
import type { Language } from '../domain/text';

const DAY_FIRST_PATTERNS = {
  numeric: 'dd/MM/yyyy',
  long: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  short: 'd MMM yy',
  dayMonth: 'd MMMM',
  dayMonthShort: 'd MMM',
  weekday: 'EEEE d MMMM',
  weekdayYear: 'EEEE d MMMM yyyy',
};

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

const MONTH_FIRST_PATTERNS: Record<DateStyle, string> = {
  numeric: 'MM/dd/yyyy',
  long: 'MMMM d, yyyy',
  medium: 'MMM d, yyyy',
  short: 'MMM d, yy',
  dayMonth: 'MMMM d',
  dayMonthShort: 'MMM d',
  weekday: 'EEEE, MMMM d',
  weekdayYear: 'EEEE, MMMM d, yyyy',
};

const MONTH_PATTERNS = {
  long: 'MMMM yyyy',
  medium: 'MMM yyyy',
  name: 'MMMM',
  shortName: 'MMM',
  initial: 'MMMMM',
};

/** French month and day names are lower case: apply `capitalize` at the start of a label. */
export interface DateFormatters {
  dateOrder: DateOrder;
  formatDate(date: IsoDate, style: DateStyle): string;
  formatMonth(month: IsoMonth, style: keyof typeof MONTH_PATTERNS): string;
  formatTime(instant: Date): string;
}

export function createDateFormatters(language: Language, dateOrder: DateOrder): DateFormatters {
  const locale = language === 'fr' ? fr : enGB;
  const usesUsPatterns = language === 'en' && dateOrder === 'monthFirst';

  function getDatePattern(date: IsoDate, style: DateStyle): string {
    // French never puts a month name before the day, whatever the region.
    const isMonthFirst = style === 'numeric' ? dateOrder === 'monthFirst' : usesUsPatterns;
    if (isMonthFirst) return MONTH_FIRST_PATTERNS[style];
    const pattern = DAY_FIRST_PATTERNS[style];
    const isFrenchFirstDay = language === 'fr' && splitDate(date).day === 1;
    return isFrenchFirstDay ? pattern.replace('d MMM', "d'er' MMM") : pattern;
  }

  return {
    dateOrder,
    formatDate: (date, style) => format(toLocalDate(date), getDatePattern(date, style), { locale }),
    formatMonth: (month, style) =>
      format(toLocalDate(`${month}-01`), MONTH_PATTERNS[style], { locale }),
    formatTime: (instant) => format(instant, usesUsPatterns ? 'h:mm a' : 'HH:mm', { locale }),
  };
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
