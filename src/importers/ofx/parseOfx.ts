import { mapInChunks } from '../../domain/chunks';
import { type Currency, findCurrency } from '../../domain/currencies';
import { buildIsoDate, type IsoDate } from '../../domain/dates';
import {
  type ClosingBalance,
  type SkippedRow,
  splitSkippedRows,
  type Statement,
  type StatementRow,
} from '../../domain/imports/statement';
import { joinDescription } from '../joinDescription';
import { parseStatementAmount } from '../statementAmounts';
import { collectOfxStatements, type OfxFields } from './collectOfxStatements';

export function isOfxText(text: string): boolean {
  return /OFXHEADER|(?:^|[>\r\n])[ \t]{0,80}<OFX[\s>]/i.test(text);
}

/** `defaultCurrency` gives the exponent of a statement that names no currency. */
export async function parseOfx(text: string, defaultCurrency: Currency): Promise<Statement[]> {
  const statements: Statement[] = [];
  let rowNumber = 0;

  for (const source of await collectOfxStatements(text)) {
    const currencyCode = source.fields.get('CURDEF')?.toUpperCase() || null;
    const { exponent } = findCurrency(currencyCode ?? '') ?? defaultCurrency;
    const results = await mapInChunks(source.transactions, (fields) =>
      readTransaction(fields, ++rowNumber, exponent),
    );
    statements.push({
      accountNumber: source.fields.get('ACCTID') || null,
      isCreditCard: source.isCreditCard,
      currencyCode,
      closingBalance: readClosingBalance(source.ledgerBalance, exponent),
      ...splitSkippedRows(results),
    });
  }
  return statements;
}

function readTransaction(
  fields: OfxFields,
  rowNumber: number,
  exponent: number,
): StatementRow | SkippedRow {
  const getText = (name: string) => fields.get(name) ?? '';
  const description =
    joinDescription([getText('NAME'), getText('MEMO')]) ||
    joinDescription([getText('TRNTYPE'), getText('CHECKNUM')]);

  const date = parseOfxDate(getText('DTPOSTED'));
  if (!date) return { rowNumber, description, reason: 'invalidDate', value: getText('DTPOSTED') };

  const amountCents = parseOfxAmount(getText('TRNAMT'), exponent);
  if (!amountCents) {
    const reason = amountCents === 0 ? 'zeroAmount' : 'invalidAmount';
    return { rowNumber, description, reason, value: getText('TRNAMT') };
  }
  return { rowNumber, date, amountCents, description, fitId: getText('FITID') || null };
}

function readClosingBalance(fields: OfxFields, exponent: number): ClosingBalance | null {
  const amountCents = parseOfxAmount(fields.get('BALAMT') ?? '', exponent);
  if (amountCents === null) return null;
  return { amountCents, date: parseOfxDate(fields.get('DTASOF') ?? '') };
}

/** The time and its zone are dropped: converting them would move the bank's date. */
function parseOfxDate(text: string): IsoDate | null {
  const match = /^(\d{4})-?(\d{2})-?(\d{2})/.exec(text);
  return match && buildIsoDate(Number(match[1]), Number(match[2]), Number(match[3]));
}

/** OFX has no digit grouping, so a single separator is always the decimal separator. */
function parseOfxAmount(text: string, exponent: number): number | null {
  return parseStatementAmount(text, text.includes(',') ? ',' : '.', exponent);
}
