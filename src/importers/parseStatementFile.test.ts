import fc from 'fast-check';

import { buildOfxText } from '../../test/buildOfxText';
import { listRowTuples, parseTestFile, type RowTuple } from '../../test/statementFiles';
import { addDays } from '../domain/dates';
import { AppError } from '../domain/errors';
import { formatPlainAmount } from '../domain/money';

const CSV_TEXT = 'Date;Libellé;Montant\n14/03/2025;CRÊPERIE DU MÔLE;-38,50\n';
const OFX_TEXT = buildOfxText({ rows: [['2025-03-14', -3850, 'CRÊPERIE DU MÔLE']] });

describe('encodings', () => {
  it.each([
    ['UTF-8', Buffer.from(CSV_TEXT)],
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${CSV_TEXT}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(CSV_TEXT, 'latin1')],
    ['UTF-8 declared as 1252', Buffer.from(`CHARSET:1252\n${OFX_TEXT}`)],
  ])('reads %s', async (_, bytes) => {
    const { statements } = await parseTestFile(bytes);
    expect(listRowTuples(statements[0]!)).toEqual([['2025-03-14', -3850, 'CRÊPERIE DU MÔLE']]);
  });

  it.each(['utf8', 'latin1'] as const)(
    'reads a long %s file whose only accent is in its last row',
    async (encoding) => {
      const text = `Date;Label;Amount\n${'14/03/2025;BAKERY;-1,00\n'.repeat(5000)}15/03/2025;CAFÉ;-2,00`;
      const { statements } = await parseTestFile(Buffer.from(text, encoding));
      expect(statements[0]!.rows.at(-1)!.description).toBe('CAFÉ');
    },
  );
});

describe('refusals', () => {
  it.each([
    ['an empty file', ''],
    ['prose', 'Your session ended on 14/03/2025, please sign in again.'],
    ['HTML', '<html><body><p>14/03/2025,12.00</p></body></html>'],
    ['a table without dates', 'Name,Age\nAda,36'],
    ['truncated OFX', OFX_TEXT.slice(0, -10)],
    ['OFX without a statement', '<OFX><SIGNONMSGSRSV1></SIGNONMSGSRSV1></OFX>'],
  ])('does not recognise %s', async (_, text) => {
    await expect(parseTestFile(text)).rejects.toMatchObject({ code: 'fileUnrecognized' });
  });

  it.each([
    ['PDF', '%PDF-1.7'],
    ['XLSX', 'PK\x03\x04'],
    ['QIF', '!Type:Bank\nD14/03/2025\nT-38,50\n^'],
  ])('names the %s format', async (fileType, text) => {
    await expect(parseTestFile(text)).rejects.toMatchObject({
      code: 'fileTypeUnsupported',
      params: { fileType },
    });
  });

  it('refuses a file over 10 MB', async () => {
    await expect(parseTestFile(new Uint8Array(10 * 1024 * 1024 + 1))).rejects.toMatchObject({
      code: 'statementTooLarge',
    });
  });

  it.each([
    ['CSV', '14/03/2025;A;-1\n'.repeat(50_101)],
    ['OFX', `<OFX><STMTRS>${'<STMTTRN>'.repeat(50_001)}</STMTRS></OFX>`],
  ])('refuses over 50,000 rows of %s', async (_, text) => {
    await expect(parseTestFile(text)).rejects.toMatchObject({ code: 'statementTooManyRows' });
  });
});

describe('properties', () => {
  const rowsArbitrary = fc.array(
    fc.tuple(
      fc.nat(900).map((dayCount) => addDays('2024-01-01', dayCount)),
      fc.integer({ min: -9_999_999, max: 9_999_999 }).filter((cents) => cents !== 0),
      fc.constantFrom(
        'CAFÉ DU PORT',
        'Smith, Jones; Co',
        'Le "Bon" Pain',
        'TOTAL ACCESS',
        'R&J 24',
      ),
    ),
    { minLength: 1, maxLength: 12 },
  );
  const layoutArbitrary = fc.record({
    delimiter: fc.constantFrom(';', ',', '\t', '|'),
    lineEnding: fc.constantFrom('\n', '\r\n'),
    preamble: fc.constantFrom('', 'Relevé de compte\n\n'),
    datePattern: fc.constantFrom('$3/$2/20$1', '$3.$2.$1', '20$1-$2-$3', '20$1$2$3'),
    separator: fc.constantFrom(...(['.', ','] as const)),
    grouping: fc.constantFrom('', ' ', '\u00a0', "'"),
    amountStyle: fc.constantFrom('signed', 'pair', 'direction'),
    hasHeader: fc.boolean(),
    encoding: fc.constantFrom(...(['utf8', 'utf16le'] as const)),
  });
  type Layout = typeof layoutArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function writeCsv(rows: RowTuple[], layout: Layout) {
    const formatAmount = (cents: number) =>
      formatPlainAmount(cents, 2, layout.separator).replace(/\B(?=\d{3}[.,])/, layout.grouping);
    const writeAmountCells = (cents: number) => {
      const magnitude = formatAmount(Math.abs(cents));
      if (layout.amountStyle === 'signed') return [formatAmount(cents)];
      if (layout.amountStyle === 'direction') return [magnitude, cents < 0 ? 'D' : 'C'];
      return cents < 0 ? [formatAmount(cents), ''] : ['', magnitude];
    };
    const amountHeaders = {
      signed: ['Amount'],
      pair: ['Débit', 'Crédit'],
      direction: ['Montant', 'Sens'],
    }[layout.amountStyle]!;
    const records = rows.map(([date, cents, description]) => [
      date.replace(/20(..)-(..)-(..)/, layout.datePattern),
      description,
      ...writeAmountCells(cents),
    ]);
    if (layout.hasHeader) records.unshift(['Date', 'Libellé', ...amountHeaders]);
    const lines = records.map((cells) =>
      cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(layout.delimiter),
    );
    return Buffer.from(`\ufeff${layout.preamble}${lines.join(layout.lineEnding)}`, layout.encoding);
  }

  it('reads back a random statement written in any CSV layout', async () => {
    const property = fc.asyncProperty(rowsArbitrary, layoutArbitrary, async (rows, layout) => {
      const { statements } = await parseTestFile(writeCsv(rows, layout));
      expect(listRowTuples(statements[0]!)).toEqual(rows);
    });
    await fc.assert(property, { seed: 1, numRuns: 400 });
  });

  it('reads back a random statement written as OFX', async () => {
    const property = fc.asyncProperty(rowsArbitrary, async (rows) => {
      const { statements } = await parseTestFile(buildOfxText({ rows }));
      expect(listRowTuples(statements[0]!)).toEqual(rows);
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('gives a result or a typed error for mutated bytes', async () => {
    const mutations = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 20 });
    const texts = fc.constantFrom(CSV_TEXT.repeat(3), OFX_TEXT, 'Date,Name,Amount\n1/2/25,A,-1');
    const property = fc.asyncProperty(texts, mutations, async (text, changes) => {
      const bytes = Buffer.from(text);
      for (const [index, byte] of changes) bytes[index % bytes.length] = byte;
      const outcome = await parseTestFile(bytes).catch((error) => error);
      expect(outcome instanceof AppError || 'statements' in outcome).toBe(true);
    });
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it.each(['\x1b$B', '\x1b$)C', '~{'])(
    'reads ASCII text that holds the escape %j',
    async (escape) => {
      const { statements } = await parseTestFile(`Date,Name,Amount\n14/03/2025,A${escape}B~},-1`);
      expect(statements[0]!.rows).toHaveLength(1);
    },
  );
});
