import { collapseWhitespace, normalizeSearchText } from '../text';
import {
  CASH_WITHDRAWAL_TERMS,
  CHEQUE_TERMS,
  CONNECTOR_TERMS,
  COUNTERPARTY_FIELD_TERMS,
  PREFIX_TERMS,
  PROCESSOR_TERMS,
  SUFFIX_TERMS,
  TITLE_TERMS,
} from './labelVocabulary';

/** The counterparty that a bank label names: a shop, a company or a person. */
export interface Merchant {
  /** The name exactly as the label writes it, such as "CARREFOUR MARKET LYON". */
  text: string;
  /** `text` without letter case or accents. Equal keys mean the same merchant. */
  key: string;
  /** `key` up to its second distinctive word, which the branches of a chain share. */
  stem: string;
}

interface LabelWord {
  /** In lower case, without accents or punctuation. */
  term: string;
  startIndex: number;
  endIndex: number;
  /** Written as "MOTIF:" or "/MOTIF". */
  isFieldName: boolean;
}

const MAX_NAME_WORD_COUNT = 6;
const COMMON_TERM_SETS = [CONNECTOR_TERMS, TITLE_TERMS, PROCESSOR_TERMS, PREFIX_TERMS];
const WORD_PATTERN = /[^\s*;,:/\\()|#"]+/g;
const PUNCTUATION_PATTERN = /[!-/:-@[-`{-~°–—]/g;
const TIME_OR_DATE_PATTERN = /^\d+(h\d*|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)$/;

/**
 * Finds the merchant in a label, without the means of payment, card numbers, dates and references.
 * Null when the label names nobody: a cheque, a cash withdrawal, a bare "VIREMENT".
 */
export function findMerchant(description: string): Merchant | null {
  const label = collapseWhitespace(description);
  const words = skipPrefixes(skipToCounterpartyField(splitWords(label)));
  if (matchTerm(CHEQUE_TERMS, words, 0) || matchTerm(CASH_WITHDRAWAL_TERMS, words, 0)) return null;

  const nameWords = takeNameWords(words);
  const distinctiveWords = nameWords.filter(isDistinctive);
  const firstWord = nameWords[0];
  const lastWord = nameWords.at(-1);
  if (!firstWord || !lastWord || distinctiveWords.length === 0) return null;

  const text = label.slice(firstWord.startIndex, lastWord.endIndex);
  const stemText = label.slice(firstWord.startIndex, (distinctiveWords[1] ?? lastWord).endIndex);
  return { text, key: normalizeSearchText(text), stem: normalizeSearchText(stemText) };
}

export function isCashWithdrawal(description: string): boolean {
  return matchTerm(CASH_WITHDRAWAL_TERMS, skipPrefixes(splitWords(description)), 0) > 0;
}

/** The name to display: "SUMUP *CAFE DU PORT" gives "Cafe du Port". */
export function getMerchantName({ text }: Merchant): string {
  const firstWord = splitWords(text).find((word) => !PROCESSOR_TERMS.has(word.term));
  const name = collapseWhitespace(text.slice(firstWord?.startIndex).replace(/\*/g, ' '));
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[^\s.-]+/g, (word, index: number) => {
    const lowerCaseWord = word.toLowerCase();
    if (/^(de|du|des|la|le|les|et|au|aux|of|and|the|com|fr)$/.test(lowerCaseWord) && index > 0) {
      return lowerCaseWord;
    }
    const isAcronym = name.length <= 3 || !/[AEIOUYÀ-Ü]/.test(word);
    return isAcronym ? word : word.charAt(0) + lowerCaseWord.slice(1);
  });
}

// `matchAll` would copy the pattern for each of thousands of labels.
function splitWords(label: string): LabelWord[] {
  const words: LabelWord[] = [];
  for (let match = WORD_PATTERN.exec(label); match; match = WORD_PATTERN.exec(label)) {
    const term = toTerm(match[0]);
    if (term === '') continue;
    const startIndex = match.index;
    const endIndex = WORD_PATTERN.lastIndex;
    const isFieldName = label[endIndex] === ':' || label.endsWith(' /', startIndex);
    words.push({ term, startIndex, endIndex, isFieldName });
  }
  return words;
}

function toTerm(word: string): string {
  if (!/[^A-Za-z0-9]/.test(word)) return word.toLowerCase();
  return normalizeSearchText(word).replace(PUNCTUATION_PATTERN, '');
}

/** The number of words, from `index`, that form one of `terms`: 0, 1 or 2. */
function matchTerm(terms: ReadonlySet<string>, words: LabelWord[], index: number): number {
  const term = words[index]?.term ?? '';
  if (terms.has(`${term} ${words[index + 1]?.term}`)) return 2;
  return terms.has(term) ? 1 : 0;
}

function skipToCounterpartyField(words: LabelWord[]): LabelWord[] {
  const fieldIndex = words.findIndex(
    ({ isFieldName, term }) => isFieldName && COUNTERPARTY_FIELD_TERMS.has(term),
  );
  return words.slice(fieldIndex + 1);
}

function skipPrefixes(words: LabelWord[]): LabelWord[] {
  let index = 0;
  for (let word = words[0]; word; word = words[index]) {
    const prefixLength = matchTerm(PREFIX_TERMS, words, index) || (isReference(word) ? 1 : 0);
    if (prefixLength === 0) break;
    index += prefixLength;
  }
  return words.slice(index);
}

/** Up to two digits among letters can start a name, as in "O2" and "7-ELEVEN". */
function isReference({ term }: LabelWord): boolean {
  return /^[\dx]+$|(\d\D*){3}/.test(term) || TIME_OR_DATE_PATTERN.test(term);
}

function takeNameWords(words: LabelWord[]): LabelWord[] {
  const candidates = words.slice(0, MAX_NAME_WORD_COUNT);
  const firstDistinctiveIndex = candidates.findIndex(isDistinctive);
  const suffixIndex = candidates.findIndex(
    (word, index) =>
      index > firstDistinctiveIndex &&
      (word.isFieldName || /\d|xxx/.test(word.term) || matchTerm(SUFFIX_TERMS, words, index) > 0),
  );
  const nameWords = suffixIndex < 0 ? candidates : candidates.slice(0, suffixIndex);
  while (CONNECTOR_TERMS.has(nameWords.at(-1)?.term ?? '')) nameWords.pop();
  return nameWords;
}

function isDistinctive(word: LabelWord): boolean {
  const isCommon = COMMON_TERM_SETS.some((terms) => terms.has(word.term));
  return word.term.length > 1 && !isCommon && !word.isFieldName && !isReference(word);
}
