import { listRowTuples, parseTestFile } from '../../../test/statementFiles';
import { getCurrency } from '../../domain/currencies';
import { applySavedMapping, buildLayoutKey, type CsvFile } from './parseCsvFile';

const HEADER = 'Date;Libellé;Montant\n';

function parseCsv(...parameters: Parameters<typeof parseTestFile>) {
  return parseTestFile(...parameters) as Promise<CsvFile>;
}

function listAmounts(file: CsvFile) {
  return file.statements[0].rows.map(({ amountCents }) => amountCents);
}

describe('skipped rows', () => {
  it.each([
    ['31/02/2025;CAFÉ;-2,00', 'invalidDate', '31/02/2025'],
    [';CAFÉ;-2,00', 'invalidDate', ''],
    ['15/02/2025;CAFÉ;N/A', 'invalidAmount', 'N/A'],
    ['15/02/2025;CAFÉ;', 'invalidAmount', ''],
    ['15/02/2025;CAFÉ;0,00', 'zeroAmount', '0,00'],
  ])('lists %s as %s', async (line, reason, value) => {
    const file = await parseCsv(`${HEADER}14/02/2025;PAIN;-1,00\n${line}`);
    expect(file.statements[0].skippedRows).toEqual([
      { rowNumber: 3, description: 'CAFÉ', reason, value },
    ]);
  });

  it.each([
    ['Pending', 0],
    ['REVERTED', 0],
    ['Declined', 0],
    ['En attente', 0],
    ['Refusée', 0],
    ['Rapproché', 1],
  ])('reads the status %s as %d posted row', async (status, expectedRowCount) => {
    const file = await parseCsv(`Date;Libellé;Montant;Statut\n14/02/2025;PAIN;-1,00;${status}`);
    expect(file.statements[0].rows).toHaveLength(expectedRowCount);
  });

  it('skips the rows in another currency', async () => {
    const file = await parseCsv(
      'Date;Libellé;Montant;Devise\n14/02/2025;PAIN;-1,00;EUR\n15/02/2025;TEA;-2,00;GBP',
    );
    expect(file.statements[0].skippedRows).toMatchObject([
      { reason: 'otherCurrency', value: 'GBP' },
    ]);
  });

  it.each([
    'TOTAL ACCESS NANTES',
    'TOTAL',
    'SOLDE DE TOUT COMPTE',
    'SOLDE CARTE',
    'BALANCE TRANSFER',
    'NEW BALANCE',
  ])('keeps a purchase from %s', async (merchant) => {
    const file = await parseCsv(
      `${HEADER}14/02/2025;PAIN;-1,00\n15/02/2025;LAIT;-2,00\n16/02/2025;${merchant};-60,00`,
    );
    expect(listAmounts(file)).toEqual([-100, -200, -6000]);
  });
});

it('joins a description that an unquoted delimiter split', async () => {
  const file = await parseCsv(
    'Date,Name,Amount\n14/03/2025,SMITH, JONES,-5.00\n15/03/2025,BAKERY,-1.00',
  );
  expect(listRowTuples(file.statements[0])[0]).toEqual(['2025-03-14', -500, 'SMITH, JONES']);
});

describe('date order', () => {
  it.each([
    ['dayFirst', '2025-02-01'],
    ['monthFirst', '2025-01-02'],
  ] as const)('follows a %s device on a tie, and asks', async (dateOrder, date) => {
    const file = await parseCsv(`${HEADER}01/02/2025;PAIN;-1,00`, { dateOrder });
    expect(file).toMatchObject({ ambiguities: ['dateFormat'], statements: [{ rows: [{ date }] }] });
  });

  it('is settled by the last row of a long file', async () => {
    const text = `${HEADER}${'01/02/2025;PAIN;-1,00\n'.repeat(3000)}13/02/2025;PAIN;-1,00`;
    const file = await parseCsv(text, { dateOrder: 'monthFirst' });
    expect(file).toMatchObject({ ambiguities: [], mapping: { dateOrder: 'dayFirst' } });
  });
});

describe('amounts', () => {
  it('keeps the signs of a mostly positive column, and asks', async () => {
    const file = await parseCsv(`${HEADER}14/02/2025;PAIN;1,00\n15/02/2025;LAIT;2,00`);
    expect([listAmounts(file), file.ambiguities]).toEqual([[100, 200], ['sign']]);
  });

  it('does not ask about a sign that the running balance confirms', async () => {
    const file = await parseCsv(
      'Date;Libellé;Montant;Solde\n14/02/2025;ÉPARGNE;1,00;11,00\n15/02/2025;ÉPARGNE;2,00;13,00',
    );
    expect(file.ambiguities).toEqual([]);
  });

  it('reads the minority sign of a debit column as a reversal', async () => {
    const file = await parseCsv(
      'Date;Libellé;Débit;Crédit\n14/02/2025;PAIN;1,00;\n15/02/2025;LAIT;2,00;\n16/02/2025;LAIT;-2,00;',
    );
    expect(listAmounts(file)).toEqual([-100, -200, 200]);
  });

  it('finds a credit that first appears late in a file with no header', async () => {
    const file = await parseCsv(`${'14/02/2025;PAIN;1,00;\n'.repeat(300)}15/02/2025;PAIE;;900,00`);
    expect(listAmounts(file).slice(-2)).toEqual([-100, 90000]);
  });

  it('reads 1.250 by the decimal separator of the other rows', async () => {
    const file = await parseCsv(`${HEADER}14/02/2025;LOYER;-1.250\n15/02/2025;PAIN;-1,20`);
    expect([listAmounts(file), file.ambiguities]).toEqual([[-125000, -120], []]);
  });

  it('asks about 1.250 when no row shows the decimal separator', async () => {
    const file = await parseCsv(`${HEADER}14/02/2025;LOYER;-1.250`);
    expect(file.ambiguities).toEqual(['decimalSeparator']);
  });

  it.each([
    ['JPY', '-1,250', -1250],
    ['TND', '-1,250', -1250],
    ['TND', '-7', -7000],
  ])('reads %s %s as %d minor units', async (currencyCode, amount, expectedCents) => {
    const file = await parseCsv(`${HEADER}14/02/2025;PAIN;${amount}`, { currencyCode });
    expect(listAmounts(file)).toEqual([expectedCents]);
  });
});

describe('applySavedMapping', () => {
  async function reuseMapping(changes: object, text: string) {
    const firstFile = await parseCsv(`${HEADER}01/02/2025;PAIN;1,00`);
    const mapping = { ...firstFile.mapping, ...changes };
    const saved = { mapping, layoutKey: buildLayoutKey(firstFile) };
    return applySavedMapping(await parseCsv(text), saved, getCurrency('EUR'));
  }

  it('keeps the earlier answers under a longer preamble', async () => {
    const answers = { dateOrder: 'monthFirst', isSignInverted: true };
    const file = await reuseMapping(answers, `Relevé\n${HEADER}03/04/2025;LAIT;2,00`);
    expect(listRowTuples(file!.statements[0])).toEqual([['2025-03-04', -200, 'LAIT']]);
  });

  it('does not fit other columns', async () => {
    expect(await reuseMapping({}, 'Date;Montant;Libellé\n03/04/2025;2,00;LAIT')).toBeNull();
  });

  it('does not fit dates in the other order', async () => {
    expect(await reuseMapping({}, `${HEADER}03/24/2025;LAIT;2,00`)).toBeNull();
  });
});
