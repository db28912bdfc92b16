import { formatPlainAmount } from '../src/domain/money';

export interface OfxTestStatement {
  rows: readonly (readonly [date: string, amountCents: number, name: string, fitId?: string])[];
  accountNumber?: string;
  currencyCode?: string;
  closingBalance?: { date: string; amountCents: number };
}

/** An OFX 1 file in a two-decimal currency. A row's FITID defaults to its date and amount. */
export function buildOfxText(...statements: OfxTestStatement[]): string {
  return `OFXHEADER:100\n\n<OFX><BANKMSGSRSV1>\n${statements.map(buildStatement).join('')}</BANKMSGSRSV1></OFX>\n`;
}

function buildStatement(statement: OfxTestStatement): string {
  const { rows, accountNumber = '00012345678', currencyCode = 'EUR', closingBalance } = statement;
  const transactions = rows.map(
    ([date, amountCents, name, fitId = `${date}/${amountCents}`]) =>
      `<STMTTRN><DTPOSTED>${formatDate(date)}<TRNAMT>${formatAmount(amountCents)}<FITID>${fitId}<NAME>${name}</STMTTRN>\n`,
  );
  const balance = closingBalance
    ? `<LEDGERBAL><BALAMT>${formatAmount(closingBalance.amountCents)}<DTASOF>${formatDate(closingBalance.date)}</LEDGERBAL>`
    : '';
  return `<STMTRS><CURDEF>${currencyCode}<BANKACCTFROM><ACCTID>${accountNumber}</BANKACCTFROM>
<BANKTRANLIST>\n${transactions.join('')}</BANKTRANLIST>${balance}</STMTRS>\n`;
}

function formatDate(date: string): string {
  return date.replaceAll('-', '');
}

function formatAmount(amountCents: number): string {
  return formatPlainAmount(amountCents, 2, '.');
}
