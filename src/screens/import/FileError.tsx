import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { hasErrorCode } from '../../domain/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';

interface FileErrorProps {
  error: unknown;
  fileName: string | null;
  onRetry: () => void;
}

export function FileError({ error, fileName, onRetry }: FileErrorProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isUnrecognized = hasErrorCode(error, 'fileUnrecognized');
  const cause = isUnrecognized
    ? t('imports.fileError.unrecognized', { fileName })
    : getErrorMessage(error);

  function getTitle(): string {
    if (isUnrecognized || hasErrorCode(error, 'fileTypeUnsupported')) {
      return t('errors.fileUnrecognized');
    }
    if (hasErrorCode(error, 'statementTooLarge') || hasErrorCode(error, 'statementTooManyRows')) {
      return t('imports.fileError.tooLarge');
    }
    return hasErrorCode(error, 'statementCurrencyMismatch')
      ? t('imports.fileError.otherCurrency')
      : t('imports.fileError.unreadable');
  }

  return (
    <ErrorState
      icon="document"
      title={getTitle()}
      message={`${cause} ${t('imports.nothingImported')}`}
      retryLabel={t('imports.file.chooseAnother')}
      retryIcon="folder-open-outline"
      onRetry={onRetry}
    />
  );
}
