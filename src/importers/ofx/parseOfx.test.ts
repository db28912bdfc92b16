import { buildOfxText } from '../../../test/buildOfxText';
import { parseTestFile } from '../../../test/statementFiles';

async function parseTransaction(fields: string, currencyCode = 'EUR') {
  const file = await parseTestFile(
    `<OFX><STMTRS><CURDEF>${currencyCode}<STMTTRN>${fields}</STMTTRN></STMTRS></OFX>`,
  );
  return file.statements[0]!;
}

describe('OFX', () => {
  it.each([
    ['<NAME>HOBB & TANNER', 'HOBB & TANNER'],
    ['<NAME>Caf&#233; de l&apos;&#xC9;cluse &amp; Cie</NAME>', "Café de l'Écluse & Cie"],
    ['<NAME><![CDATA[A &amp; <B>]]></NAME>', 'A &amp; <B>'],
    ['<MEMO>Card purchase<BR/>KAYAKS', 'Card purchase KAYAKS'],
    ['<MEMO>ACME <SHOP> PARIS', 'ACME PARIS'],
    ['<NAME>PAIN\n<BANK.CATEGORY>12\n', 'PAIN'],
    ['<name>PAIN</name><!-- <MEMO>x --><memo/>', 'PAIN'],
    ['<NAME>PRLV SEPA<MEMO>GAZ DU SUD', 'PRLV SEPA GAZ DU SUD'],
    ['<NAME>GAZ DU<MEMO>GAZ DU SUD', 'GAZ DU SUD'],
    ['<PAYEE><NAME>GAZ DU SUD<ADDR1>1 RUE HAUTE</PAYEE>', 'GAZ DU SUD'],
    ['<TRNTYPE>CHECK<CHECKNUM>4417<NAME></NAME>', 'CHECK 4417'],
  ])('describes %j as %s', async (fields, description) => {
    const { rows } = await parseTransaction(`<DTPOSTED>20250314<TRNAMT>-1${fields}`);
    expect(rows).toMatchObject([{ description }]);
  });

  it.each([
    ['-42,8', 'EUR', -4280],
    [' +1830.00 ', 'EUR', 183000],
    ['-1.150', 'EUR', -115],
    ['-1,150', 'TND', -1150],
    ['-1150.00', 'JPY', -1150],
  ])('reads TRNAMT "%s" in %s as %d', async (amount, currencyCode, amountCents) => {
    const fields = `<TRNTYPE>CREDIT<DTPOSTED>20250314<TRNAMT>${amount}`;
    expect((await parseTransaction(fields, currencyCode)).rows).toMatchObject([{ amountCents }]);
  });

  it('ignores the time zone of DTPOSTED', async () => {
    const { rows } = await parseTransaction('<DTPOSTED>20241231233000.000[-8:PST]<TRNAMT>-1');
    expect(rows).toMatchObject([{ date: '2024-12-31' }]);
  });

  it.each([
    ['<DTPOSTED>20250231<TRNAMT>-1', 'invalidDate'],
    ['<DTPOSTED>20250314<TRNAMT>abc', 'invalidAmount'],
    ['<DTPOSTED>20250314<TRNAMT>0.00', 'zeroAmount'],
  ])('lists %s as %s', async (fields, reason) => {
    expect(await parseTransaction(fields)).toMatchObject({
      rows: [],
      skippedRows: [{ rowNumber: 1, reason }],
    });
  });

  it('keeps the statements of several accounts apart', async () => {
    const file = await parseTestFile(
      buildOfxText(
        { accountNumber: '111', rows: [['2025-03-14', -100, 'PAIN']] },
        { accountNumber: '222', rows: [['2025-03-15', 200, 'INTÉRÊTS']] },
      ),
    );
    expect(file.statements).toMatchObject([
      { accountNumber: '111', rows: [{ rowNumber: 1, amountCents: -100 }] },
      { accountNumber: '222', rows: [{ rowNumber: 2, amountCents: 200 }] },
    ]);
  });

  it('reads the ledger balance of a card, not its available balance', async () => {
    const file = await parseTestFile(`<OFX><CCSTMTRS><CURDEF>usd
      <AVAILBAL><BALAMT>4756.62<DTASOF>20250921</AVAILBAL>
      <LEDGERBAL><BALAMT>-243.38<DTASOF>20250922</LEDGERBAL></CCSTMTRS></OFX>`);
    expect(file.statements).toMatchObject([
      {
        isCreditCard: true,
        currencyCode: 'USD',
        closingBalance: { amountCents: -24338, date: '2025-09-22' },
      },
    ]);
  });
});
