import { parseArgs } from 'node:util';

import { type DateOrder, getDateOrder } from '../src/domain/dates';
import { AppError } from '../src/domain/errors';

/** Reads `[--locale L] FILE...`, the arguments of both statement scripts. */
export function parseStatementArguments(): { dateOrder: DateOrder; filePaths: string[] } {
  const { values, positionals } = parseArgs({
    options: { locale: { type: 'string', default: 'fr' } },
    allowPositionals: true,
  });
  if (positionals.length === 0) {
    console.error('Expected arguments: [--locale fr|en-GB|en-US] FILE...');
    process.exit(2);
  }
  return { dateOrder: getDateOrder(values.locale.split('-')[1] ?? null), filePaths: positionals };
}

/** The JSON line for a refused file. Any other failure is thrown again. */
export function describeRefusal(error: unknown): { error: string } {
  if (!(error instanceof AppError)) throw error;
  const isUnrecognized = error.code === 'fileUnrecognized' || error.code === 'fileTypeUnsupported';
  return { error: isUnrecognized ? 'unrecognized' : error.code };
}
