import { AppError } from '../domain/errors';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../domain/imports/statement';

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new AppError('statementTooLarge', { maxMegabytes: MAX_FILE_MEGABYTES });
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new AppError('statementTooManyRows', { maxRowCount: MAX_ROW_COUNT });
  }
}
