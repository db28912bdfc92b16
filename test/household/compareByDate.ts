import { compareDates, type IsoDate } from '../../src/domain/dates';

export function compareByDate(first: { date: IsoDate }, second: { date: IsoDate }): number {
  return compareDates(first.date, second.date);
}
