import type { TFunction } from 'i18next';
import type { Entry } from '../../domain/entries';

/** The entries that Foyer calculates have no description, so that their title follows the language. */
export function getEntryTitle({ kind, description }: Entry, t: TFunction): string {
  return kind === 'standard' ? description : t(`common.${kind}Entry`);
}
