import { findCurrency } from '../../domain/currencies';
import { findMonthNumber } from './csvDates';
import { splitWords } from './csvVocabulary';

const SUMMARY_KEYWORD = /\b(?:soldes?|balances?|total|totals|totaux|subtotal|encours|forward)\b/;
const FOOTER_KEYWORD = /\b(?:nombre|count|number of|somme|sum|cumul)\b/;
/** Words that qualify a balance or a total. Any other word makes the label a merchant's name. */
const QUALIFIERS = new Set(
  `a au aux d de des du en et l la le les n par ancien nouveau initial final precedent anterieur
   actuel courant comptable crediteur debiteur disponible provisoire intermediaire reporte report
   reporter ouverture cloture depart debut fin periode mois jour journee date compte releve arrete
   operation operations mouvement mouvements debit debits credit credits depenses recettes general
   sous monnaie devise euro euros montant as at of on the for and from to b c f opening closing
   beginning ending starting start end previous prior new old current available ledger running
   daily day month period statement account brought carried transaction transactions withdrawals
   deposits payments money paid in out sub grand amount`.split(/\s+/),
);

/**
 * `summary` for the label of a balance or total line. `ambiguous` for the two that are also
 * merchants, "Total" and "New Balance", which only the amount tells apart.
 */
export function classifyLabel(label: string): 'summary' | 'ambiguous' | 'transaction' {
  if (!/sold|balance|tota|encours|forward/i.test(label)) return 'transaction';
  const words = splitWords(label).match(/[a-z]+/g) ?? [];
  const phrase = words.join(' ');
  if (!SUMMARY_KEYWORD.test(phrase) || !words.every(isSummaryWord)) return 'transaction';
  return phrase === 'total' || phrase === 'new balance' ? 'ambiguous' : 'summary';
}

/** For a line with no date, where a keyword is enough. */
export function hasSummaryKeyword(text: string): boolean {
  const words = splitWords(text);
  return SUMMARY_KEYWORD.test(words) || FOOTER_KEYWORD.test(words);
}

function isSummaryWord(word: string): boolean {
  return (
    SUMMARY_KEYWORD.test(word) ||
    QUALIFIERS.has(word) ||
    findMonthNumber(word) !== null ||
    findCurrency(word.toUpperCase()) !== undefined
  );
}
