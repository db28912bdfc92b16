import { mapInChunks } from '../../domain/chunks';
import { countMatches } from '../../domain/collections';
import { findCurrency } from '../../domain/currencies';
import { isAmountText } from '../statementAmounts';
import { isDateText } from './csvDates';
import { classifyHeader, type HeaderRole, parseDirection } from './csvVocabulary';
import type { CsvRecord } from './tokenizeCsv';

type ValueKind = 'empty' | 'date' | 'number' | 'direction' | 'currency' | 'text' | 'code';

export interface ColumnProfile {
  index: number;
  header: string;
  role: HeaderRole;
  /** The kind of most values. */
  kind: ValueKind;
  /** The first non-empty values, however far down the file they are. */
  values: string[];
  filledCount: number;
}

const SAMPLE_SIZE = 100;

export async function profileColumns(
  headers: readonly string[],
  records: readonly CsvRecord[],
): Promise<ColumnProfile[]> {
  const samples = headers.map(() => ({ values: [] as string[], filledCount: 0 }));
  await mapInChunks(records, ({ cells }) =>
    cells.forEach((cell, index) => {
      const sample = (samples[index] ??= { values: [], filledCount: 0 });
      if (!isBlankCell(cell) && ++sample.filledCount <= SAMPLE_SIZE) sample.values.push(cell);
    }),
  );
  return samples.map((sample, index) => {
    const header = headers[index] ?? '';
    const role = classifyHeader(header);
    return { ...sample, index, header, role, kind: findMainKind(sample.values) };
  });
}

/** Some banks print dashes in the unused one of the debit and credit columns. */
export function isBlankCell(cell: string): boolean {
  return cell === '' || /^(?:[-–—]{2,}|[–—])$/.test(cell);
}

/** True for text with a word, unlike a reference or an account number. */
export function isWordText(text: string): boolean {
  return /(?:^|[^\dA-Za-z_])[&A-Za-zÀ-\u1fff\u3040-\ud7a3]{2,}(?![\dA-Za-z_])/.test(text);
}

function findMainKind(values: readonly string[]): ValueKind {
  const hasPlusMarker = values.includes('+');
  const kinds = values.filter((value) => hasPlusMarker || value !== '-').map(classifyValue);
  if (kinds.length === 0) return 'empty';
  const mainKind = (['date', 'number', 'direction', 'currency'] as const).find(
    (kind) => countMatches(kinds, (other) => other === kind) * 2 >= kinds.length,
  );
  if (mainKind === 'number' && countMatches(kinds, (kind) => kind === 'text') * 2 >= kinds.length) {
    return 'text';
  }
  return mainKind ?? (kinds.includes('text') ? 'text' : 'code');
}

function classifyValue(value: string): ValueKind {
  if (isDateText(value)) return 'date';
  if (isAmountText(value)) return 'number';
  if (parseDirection(value) !== null) return 'direction';
  if (findCurrency(value.toUpperCase())) return 'currency';
  return isWordText(value) ? 'text' : 'code';
}
