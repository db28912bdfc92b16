import { findCurrency } from '../domain/currencies';
import type { DecimalSeparator } from '../domain/imports/csvMapping';
import { convertDigitsToCents, MAX_AMOUNT_CENTS, negateCents } from '../domain/money';

const MAX_AMOUNT_LENGTH = 48;
const PLAIN_AMOUNT = /^(-?)(\d{1,15})(?:[.,](\d{1,2}))?$/;
const AFFIXED_NUMBER = /^(\D*?)((?:\d|[.,]\d)(?:[\d.,'’\s]*\d)?)(\D*)$/;
const NEGATIVE_SIGN = /[-−–—(]/;
const SIGNS_AND_SYMBOLS = /[-−–—+().\s€$£¥₹₩]+/g;
const DEBIT_WORDS = ['D', 'DR', 'DB'];
const NEUTRAL_WORDS = ['C', 'CR', 'EURO', 'EUROS', 'F', 'FR', 'FCFA', 'DT', 'DH', 'US', 'CA', 'A'];
const GROUPED_INTEGER = /^(?:\d*|[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3})$/;
/** `1,234` and `1.234`: the only spelling whose separator can be a decimal or a group separator. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

interface SignedNumber {
  isNegative: boolean;
  /** Digits and separators. */
  number: string;
}

/**
 * Parses an amount as banks print it: any sign notation, currency symbol and digit grouping.
 * `decimalSeparator` only decides a spelling such as `1,234`. Returns null for other text.
 */
export function parseStatementAmount(
  text: string,
  decimalSeparator: DecimalSeparator,
  exponent: number,
): number | null {
  const plainMatch = PLAIN_AMOUNT.exec(text);
  if (plainMatch) {
    const [, sign, integerDigits = '', fractionDigits = ''] = plainMatch;
    return buildCents(sign === '-', integerDigits, fractionDigits, exponent);
  }

  const signedNumber = splitSign(text);
  if (!signedNumber) return null;
  const { isNegative, number } = signedNumber;
  const separator = findDecimalSeparator(number) ?? decimalSeparator;
  const [integerPart = '', fractionDigits = '', extraPart] = number.split(separator);
  if (extraPart !== undefined || !GROUPED_INTEGER.test(integerPart) || /\D/.test(fractionDigits)) {
    return null;
  }
  return buildCents(isNegative, integerPart.replace(/\D/g, ''), fractionDigits, exponent);
}

export function isAmountText(text: string): boolean {
  return parseStatementAmount(text, '.', 2) !== null;
}

/** What one amount shows of its column's decimal separator. */
export function detectDecimalSeparator(text: string): DecimalSeparator | 'ambiguous' | null {
  const number = PLAIN_AMOUNT.test(text) ? text : splitSign(text)?.number;
  if (number === undefined) return null;
  return AMBIGUOUS_NUMBER.test(number) ? 'ambiguous' : findDecimalSeparator(number);
}

function findDecimalSeparator(number: string): DecimalSeparator | null {
  const lastIndex = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (lastIndex === -1 || AMBIGUOUS_NUMBER.test(number)) return null;
  const isComma = number[lastIndex] === ',';
  const isGroupSeparator = number.indexOf(isComma ? ',' : '.') !== lastIndex;
  return isComma === isGroupSeparator ? '.' : ',';
}

function splitSign(text: string): SignedNumber | null {
  if (text.length > MAX_AMOUNT_LENGTH) return null;
  // The Swiss write whole francs as `12.–`, where the dash is not a sign.
  const match = AFFIXED_NUMBER.exec(text.trim().replace(/(\d)[.,][-–—]{1,2}$/, '$1'));
  if (!match) return null;

  const [, prefix = '', number = '', suffix = ''] = match;
  const affixes = `${prefix} ${suffix}`;
  const words = affixes.toUpperCase().split(SIGNS_AND_SYMBOLS).filter(Boolean);
  if (!words.every(isAmountWord)) return null;
  const isNegative =
    NEGATIVE_SIGN.test(affixes) || words.some((word) => DEBIT_WORDS.includes(word));
  return { isNegative, number };
}

function isAmountWord(word: string): boolean {
  return (
    DEBIT_WORDS.includes(word) || NEUTRAL_WORDS.includes(word) || findCurrency(word) !== undefined
  );
}

function buildCents(
  isNegative: boolean,
  integerDigits: string,
  fractionDigits: string,
  exponent: number,
): number | null {
  const cents = convertDigitsToCents(integerDigits, fractionDigits, exponent);
  if (cents > MAX_AMOUNT_CENTS) return null;
  return isNegative ? negateCents(cents) : cents;
}
