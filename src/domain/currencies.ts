export interface Currency {
  /** ISO 4217 code. */
  code: string;
  /** Number of decimals: an amount of 1 is 10^exponent cents. */
  exponent: number;
  symbol: string;
}

export const DEFAULT_CURRENCY_CODE = 'EUR';

const CODES_BY_EXPONENT: Record<number, string> = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED ALL AMD AOA ARS AUD AZN BAM BBD BDT BMD BND BOB BRL BSD BWP BZD CAD CDF CHF CNY COP CRC
      CVE CZK DKK DOP DZD EGP ETB EUR FJD GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR
      JMD KES KHR KYD KZT LAK LBP LKR LRD MAD MDL MGA MKD MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD
      NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SCR SEK SGD THB TRY TTD TWD
      TZS UAH USD UYU UZS WST XCD ZAR ZMW`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const SYMBOLS: Record<string, string> = {
  AUD: '$',
  CAD: '$',
  EUR: '€',
  GBP: '£',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  NZD: '$',
  USD: '$',
};

export const CURRENCIES: readonly Currency[] = Object.entries(CODES_BY_EXPONENT)
  .flatMap(([exponent, codes]) =>
    codes.split(/\s+/).map((code) => ({
      code,
      exponent: Number(exponent),
      symbol: SYMBOLS[code] ?? code,
    })),
  )
  .sort((first, second) => (first.code < second.code ? -1 : 1));

export function findCurrency(code: string): Currency | undefined {
  return CURRENCIES.find((currency) => currency.code === code);
}

export function getCurrency(code: string): Currency {
  const currency = findCurrency(code);
  if (!currency) throw new Error(`Unknown currency: code=${code}`);
  return currency;
}
