import { usePlatform } from '../contexts/SessionContext';
import { toIsoDate, type IsoDate } from '../domain/dates';

export function useToday(): IsoDate {
  return toIsoDate(usePlatform().clock.getNow());
}
