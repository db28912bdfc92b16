import { tokenizeCsv } from './tokenizeCsv';

describe('tokenizeCsv', () => {
  it.each([
    ['a delimiter in quotes', '"a,b",c', [['a,b', 'c']]],
    ['a line break in quotes', '"a\nb",c', [['a\nb', 'c']]],
    ['escaped quotes', '"a ""b"",c",d', [['a "b",c', 'd']]],
    ['unescaped quotes', '"for "a", thanks",d', [['for "a", thanks', 'd']]],
    ['unescaped quotes at the end', '"for "a"","d"', [['for "a"', 'd']]],
    [
      'an unpaired inner quote',
      '"12" pizza",-9\n"b",c',
      [
        ['12" pizza', '-9'],
        ['b', 'c'],
      ],
    ],
    [
      'a quote that never closes',
      '"a,b\nc,d',
      [
        ['"a', 'b'],
        ['c', 'd'],
      ],
    ],
    ['an unquoted field that starts with a quote', '"Le Bar" Paris,"b"', [['"Le Bar" Paris', 'b']]],
    ['a spreadsheet text formula', '="0012",b', [['0012', 'b']]],
    ['spaces around quotes', 'a, "b,c" ,d', [['a', 'b,c', 'd']]],
    [
      'CR line endings',
      'a,b\rc,d',
      [
        ['a', 'b'],
        ['c', 'd'],
      ],
    ],
    ['a trailing delimiter', 'a,', [['a', '']]],
  ])('reads %s', async (_, text, expectedCells) => {
    const records = await tokenizeCsv(text, ',');
    expect(records.map(({ cells }) => cells)).toEqual(expectedCells);
  });

  it('numbers records as a spreadsheet does, and leaves blank ones out', async () => {
    const records = await tokenizeCsv('a\r\n\r\n,,\r\n"b\r\nc"\r\nd', ',');
    expect(records.map(({ rowNumber }) => rowNumber)).toEqual([1, 4, 5]);
  });
});
