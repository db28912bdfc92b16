import { addDays, type IsoDate } from '../../src/domain/dates';
import type { Random } from './createRandom';
import type { OwnAccountKey, Payment, PaymentMethod } from './types';

interface LabelFields {
  name: string;
  day: string;
  month: string;
  year: string;
  cardNumber: string;
  reference: string;
}

type LabelStyle = Record<Exclude<PaymentMethod, 'bankOperation'>, (fields: LabelFields) => string>;

// prettier-ignore
const LABEL_STYLES: LabelStyle[] = [
  {
    card: ({ name, day, month, cardNumber }) => `CB ${name} ${day}/${month} CARTE ${cardNumber}`,
    cardRefund: ({ name, day, month }) => `AVOIR CB ${name} ${day}/${month}`,
    directDebit: ({ name, reference }) => `PRLV SEPA ${name} REF ${reference}`,
    transferIn: ({ name, reference }) => `VIR SEPA ${name} REF ${reference}`,
    transferOut: ({ name }) => `VIR SEPA ${name}`,
  },
  {
    card: ({ name, day, month, year, cardNumber }) => `CARTE ${day}/${month}/${year} ${name} CB*${cardNumber}`,
    cardRefund: ({ name, day, month, year, cardNumber }) => `AVOIR ${day}/${month}/${year} ${name} CB*${cardNumber}`,
    directDebit: ({ name }) => `PRLV SEPA ${name}`,
    transferIn: ({ name }) => `VIR SEPA ${name}`,
    transferOut: ({ name }) => `VIR ${name}`,
  },
  {
    card: ({ name, day, month, cardNumber }) => `PAIEMENT PAR CARTE X${cardNumber} ${name} ${day}/${month}`,
    cardRefund: ({ name, day, month, cardNumber }) => `AVOIR CARTE X${cardNumber} ${name} ${day}/${month}`,
    directDebit: ({ name, month, year, reference }) => `PRELEVEMENT ${name} ${month}/20${year} ${reference}`,
    transferIn: ({ name, reference }) => `VIREMENT EN VOTRE FAVEUR ${name} ${reference}`,
    transferOut: ({ name }) => `VIREMENT EMIS ${name}`,
  },
  {
    card: ({ name, day, month, year, cardNumber }) => `FACTURE CARTE DU ${day}${month}${year} ${name} CARTE 4974XXXXXXXX${cardNumber}`,
    cardRefund: ({ name, day, month, year }) => `REMBOURST CB DU ${day}${month}${year} ${name}`,
    directDebit: ({ name, day, month, year, reference }) => `PRLV SEPA ${name} ECH/${day}${month}${year} REF/${reference}`,
    transferIn: ({ name, reference }) => `VIR SEPA RECU /DE ${name} /REF ${reference}`,
    transferOut: ({ name, reference }) => `VIR SEPA EMIS /BEN ${name} /REF ${reference}`,
  },
  {
    card: ({ name, day, month, cardNumber }) => `PAIEMENT CB ${day}${month} ${name} CARTE ${cardNumber}`,
    cardRefund: ({ name, day, month, cardNumber }) => `REMBOURSEMENT CB ${day}${month} ${name} CARTE ${cardNumber}`,
    directDebit: ({ name, reference }) => `PRLV SEPA ${name} ${reference}`,
    transferIn: ({ name, month, year }) => `VIR ${name} ${month}/${year}`,
    transferOut: ({ name }) => `VIR SEPA ${name}`,
  },
];

const CARD_VALIDITY_YEARS = 3;
const DIGITS = '0123456789';
const REFERENCE_CHARACTERS = `${DIGITS}ABCDEFGHJK`;

/** Draws a label style for each of the two banks, and returns the function that applies them. */
export function createLabelFormatter(random: Random): (payment: Payment) => string {
  const mainStyle = random.drawItem(LABEL_STYLES);
  const secondStyle = random.drawItem(LABEL_STYLES.filter((style) => style !== mainStyle));
  const cardNumbers = new Map<string, string>();

  function drawCardNumber(accountKey: OwnAccountKey, date: IsoDate): string {
    const holderIndex = accountKey === 'checking' ? random.drawInteger(0, 1) : 0;
    const renewalIndex = Math.floor(Number(date.slice(0, 4)) / CARD_VALIDITY_YEARS);
    const cardKey = `${accountKey}:${holderIndex}:${renewalIndex}`;
    const cardNumber = cardNumbers.get(cardKey) ?? random.drawCode(DIGITS, 4);
    cardNumbers.set(cardKey, cardNumber);
    return cardNumber;
  }

  return ({ accountKey, date, merchantId, method }) => {
    if (method === 'bankOperation') return merchantId;
    // A card label carries the purchase date, which precedes the booking date.
    const labelDate = method === 'card' ? addDays(date, -random.drawInteger(0, 2)) : date;
    const style = accountKey === 'secondChecking' ? secondStyle : mainStyle;
    return style[method]({
      name: merchantId,
      day: labelDate.slice(8, 10),
      month: labelDate.slice(5, 7),
      year: labelDate.slice(2, 4),
      cardNumber: drawCardNumber(accountKey, date),
      reference: random.drawCode(DIGITS, 1) + random.drawCode(REFERENCE_CHARACTERS, 5),
    });
  };
}
