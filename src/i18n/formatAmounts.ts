import type { Currency } from '../domain/currencies';
import { convertCentsToDigits, formatPlainAmount } from '../domain/money';
import type { Language } from '../domain/text';

export interface AmountOptions {
  /** `auto` shows only a minus; `always` also shows a plus. */
  sign?: 'auto' | 'always' | 'never';
  /** Rounds to whole units. Only dashboard cards and chart labels round. */
  isRounded?: boolean;
  hasSymbol?: boolean;
}

export interface AmountFormatters {
  /** `€1,008.44`, `1 008,44 €`. */
  formatAmount(cents: number, options?: AmountOptions): string;
  /** The same text, cut before the decimal separator, for figures with smaller cents. */
  splitAmount(cents: number, options?: AmountOptions): { major: string; minor: string };
  /** `€8k`, `1,2 M€`, for chart axes. */
  formatCompactAmount(cents: number): string;
  /** The value of an amount field. It is never masked, because the user edits it. */
  formatAmountInput(cents: number): string;
  /** 0.111 is `11.1%`, `11,1 %`. */
  formatPercent(
    ratio: number,
    options?: { sign?: AmountOptions['sign']; decimalCount?: number },
  ): string;
  formatCount(count: number): string;
}

const NO_BREAK_SPACE = '\u00a0';
const MASK = '••••';
const SEPARATORS = {
  en: { group: ',', decimal: '.', percent: '%' },
  fr: { group: '\u202f', decimal: ',', percent: '\u202f%' },
} as const;
const COMPACT_UNITS = [
  { size: 1e9, en: 'B', fr: 'Md' },
  { size: 1e6, en: 'M', fr: 'M' },
  { size: 1e3, en: 'k', fr: 'k' },
];

/** Formats from integers and without Intl, whose number formats are incomplete in Hermes on iOS. */
export function createAmountFormatters(
  language: Language,
  { symbol, exponent }: Currency,
  areAmountsHidden: boolean,
): AmountFormatters {
  const separators = SEPARATORS[language];
  const symbolGap = symbol.length > 1 ? NO_BREAK_SPACE : '';
  const prefix = language === 'en' ? symbol + symbolGap : '';
  const suffix = language === 'fr' ? NO_BREAK_SPACE + symbol : '';

  const groupDigits = (digits: string): string =>
    digits.replace(/\B(?=(\d{3})+$)/g, separators.group);

  function splitNumber(
    scaledValue: number,
    decimalCount: number,
  ): { major: string; minor: string } {
    const { integerDigits, fractionDigits } = convertCentsToDigits(scaledValue, decimalCount);
    return {
      major: groupDigits(integerDigits),
      minor: fractionDigits && separators.decimal + fractionDigits,
    };
  }

  const splitAmount: AmountFormatters['splitAmount'] = (cents, options = {}) => {
    const { sign = 'auto', isRounded = false, hasSymbol = true } = options;
    const [before, after] = hasSymbol ? [prefix, suffix] : ['', ''];
    if (areAmountsHidden) return { major: before + MASK, minor: after };

    const value = isRounded ? roundHalfAwayFromZero(cents / 10 ** exponent) : cents;
    const { major, minor } = splitNumber(value, isRounded ? 0 : exponent);
    return { major: formatSign(value, sign) + before + major, minor: minor + after };
  };

  function formatAmount(cents: number, options?: AmountOptions): string {
    const { major, minor } = splitAmount(cents, options);
    return major + minor;
  }

  return {
    formatAmount,
    splitAmount,
    formatCompactAmount(cents) {
      if (cents === 0) return '0';
      const units = Math.abs(cents) / 10 ** exponent;
      const unit = COMPACT_UNITS.find(({ size }) => units >= size);
      if (!unit || areAmountsHidden) return formatAmount(cents, { isRounded: true });

      const digits = String(Math.round((units / unit.size) * 10) / 10);
      const number = formatSign(cents, 'auto') + prefix + digits.replace('.', separators.decimal);
      return language === 'fr'
        ? number + NO_BREAK_SPACE + unit.fr + symbolGap + symbol
        : number + unit.en;
    },
    formatAmountInput: (cents) => formatPlainAmount(cents, exponent, separators.decimal),
    formatPercent(ratio, { sign = 'auto', decimalCount = 1 } = {}) {
      const scaledValue = roundHalfAwayFromZero(ratio * 10 ** (decimalCount + 2));
      const { major, minor } = splitNumber(scaledValue, decimalCount);
      return formatSign(scaledValue, sign) + major + minor + separators.percent;
    },
    formatCount: (count) => groupDigits(String(count)),
  };
}

function formatSign(value: number, sign: AmountOptions['sign']): string {
  if (sign === 'never' || value === 0) return '';
  if (value < 0) return '−';
  return sign === 'always' ? '+' : '';
}

function roundHalfAwayFromZero(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value));
}
