import { addDays, toDayNumber, type IsoDate } from '../../src/domain/dates';

/** Moves a Saturday or a Sunday to the next Monday (`direction` 1) or the previous Friday (-1). */
export function shiftOffWeekend(date: IsoDate, direction: 1 | -1): IsoDate {
  // Day 0, 1970-01-01, was a Thursday.
  const isWeekend = [2, 3].includes(toDayNumber(date) % 7);
  return isWeekend ? shiftOffWeekend(addDays(date, direction), direction) : date;
}

export function compareByDate(first: { date: IsoDate }, second: { date: IsoDate }): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}
