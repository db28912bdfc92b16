import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import type { SkippedRow } from '../../domain/imports/statement';

const MAX_VALUE_LENGTH = 40;

/** Returns the function that says which row was skipped, and why. */
export function useSkipReason(): (row: SkippedRow) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function describeReason({ reason, value }: SkippedRow): string {
    if (value === '' && reason === 'invalidDate') return t('imports.skipReasons.missingDate');
    if (value === '' && reason === 'invalidAmount') return t('imports.skipReasons.missingAmount');
    const text = reason === 'yearLocked' ? formatDate(value, 'medium') : value;
    return t(`imports.skipReasons.${reason}`, { value: text.slice(0, MAX_VALUE_LENGTH) });
  }

  return (row) =>
    `${t('imports.rowNumber', { rowNumber: row.rowNumber })} · ${describeReason(row)}`;
}
