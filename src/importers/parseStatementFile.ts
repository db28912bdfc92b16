import { latin1toString } from '@exodus/bytes/single-byte.js';

import { AppError } from '../domain/errors';
import type { Statement } from '../domain/imports/statement';
import type { ParseOptions } from './csv/inferCsvMapping';
import { type CsvFile, parseCsvFile } from './csv/parseCsvFile';
import { decodeText } from './decodeText';
import { assertFileSize } from './importLimits';
import { isOfxText, parseOfx } from './ofx/parseOfx';

export type StatementFile = { format: 'ofx'; statements: Statement[] } | CsvFile;

/** Formats that banks offer beside OFX and CSV, by their first bytes. */
const UNSUPPORTED_SIGNATURES = {
  PDF: /^%PDF-/,
  XLSX: /^PK\x03\x04/,
  XLS: /^\xd0\xcf\x11\xe0/,
  QIF: /^(?:\xef\xbb\xbf)?\s*!(?:type|account|option)/i,
};
const SIGNATURE_BYTE_COUNT = 32;

/** Reads an OFX or CSV file, told apart by content. A CSV file gets its inferred mapping. */
export async function parseStatementFile(
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<StatementFile> {
  assertFileSize(bytes.length);
  const signature = latin1toString(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  for (const [fileType, pattern] of Object.entries(UNSUPPORTED_SIGNATURES)) {
    if (pattern.test(signature)) throw new AppError('fileTypeUnsupported', { fileType });
  }

  const text = decodeText(bytes);
  if (!isOfxText(text)) return parseCsvFile(text, options);
  return { format: 'ofx', statements: await parseOfx(text, options.currency) };
}
