import { useTranslation } from 'react-i18next';
import { useFormatters, type Formatters } from '../contexts/FormattersContext';
import { AppError } from '../domain/errors';

const DISK_FULL_PATTERN = /disk is full|no space left|ENOSPC/i;

/** The one place where an error becomes text for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (error) => {
    if (!(error instanceof AppError)) {
      return t(DISK_FULL_PATTERN.test(String(error)) ? 'errors.diskFull' : 'errors.unexpected');
    }
    const params = Object.entries(error.params).map(([name, value]) => [
      name,
      formatParam(name, value, formatters),
    ]);
    return t(`errors.${error.code}`, { replace: Object.fromEntries(params) });
  };
}

function formatParam(
  name: string,
  value: string | number,
  formatters: Formatters,
): string | number {
  if (name.endsWith('Cents')) return formatters.formatAmount(Number(value));
  if (name.endsWith('Date')) return formatters.formatDate(String(value), 'long');
  return value;
}
