import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { ImportConfirmation } from '../../hooks/imports/useImportConfirmation';
import { QuestionCard } from './QuestionCard';

interface ReviewNoticeProps {
  rowCount: number;
  confirmation: ImportConfirmation;
}

/** Says why the import cannot be confirmed yet, or would add nothing. */
export function ReviewNotice({ rowCount, confirmation }: ReviewNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { undecidedRows, counts, decide } = confirmation;

  if (undecidedRows.length > 0) {
    const count = undecidedRows.length;
    return (
      <QuestionCard
        question={t('imports.review.undecided', { count })}
        hint={t('imports.review.undecidedMessage')}
        answers={[
          {
            label: t('imports.review.skipAll', { count }),
            onPress: () => decide(undecidedRows, 'skip'),
          },
          {
            label: t('imports.review.createAll', { count }),
            onPress: () => decide(undecidedRows, 'create'),
          },
        ]}
      />
    );
  }
  if (rowCount === 0) return <Banner tone="info" message={t('imports.review.empty')} />;
  if (counts.createdCount + counts.linkedCount > 0) return null;
  return (
    <Banner
      tone="info"
      title={t('imports.review.nothingNew')}
      message={t('imports.review.nothingNewMessage', { count: counts.duplicateCount })}
    />
  );
}
