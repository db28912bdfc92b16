import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { StateCard } from '../../components/StateCard';
import { ToneIcon } from '../../components/ToneIcon';
import { useFiscalYears } from '../../contexts/LedgerContext';
import type { ImportResult } from '../../domain/imports/importPreview';
import { useImportConfirmation } from '../../hooks/imports/useImportConfirmation';
import type { ImportReview } from '../../hooks/imports/useImportFlow';
import { ErrorBanner } from '../shared/ErrorBanner';
import { ImportLayout } from './ImportLayout';
import { ReviewList } from './ReviewList';
import { useStepBack } from './useStepBack';

interface ReviewStepProps {
  review: ImportReview;
  onBack: () => void;
}

export function ReviewStep({ review, onBack }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectYearOfDate } = useFiscalYears();
  const confirmation = useImportConfirmation(review);
  const { confirm, counts, undecidedRows, openingAccountIds } = confirmation;
  const [isImported, setIsImported] = useState(false);
  const isImporting = confirm.isPending || isImported;
  useStepBack(isImporting ? undefined : onBack);

  function leaveAfterImport({ createdCount, lastDate }: ImportResult): void {
    setIsImported(true);
    if (lastDate) selectYearOfDate(lastDate);
    navigation.dispatch(
      createdCount > 0
        ? StackActions.replace('Classify')
        : StackActions.popTo('Tabs', { screen: 'Journal' }),
    );
  }

  function getConfirmLabel(): string {
    const { createdCount, linkedCount } = counts;
    if (createdCount > 0) return t('imports.review.import', { count: createdCount });
    if (linkedCount > 0) return t('imports.review.link', { count: linkedCount });
    return t(openingAccountIds.length > 0 ? 'imports.balance.setOpening' : 'common.done');
  }

  if (isImporting) {
    return (
      <ImportLayout step="review">
        <StateCard
          picture={<ToneIcon icon="download" tone="info" size={80} />}
          title={t('imports.progress.title')}
          message={t('imports.progress.message', { fileName: review.source.fileName })}
        >
          <ProgressBar
            progress={confirmation.progress}
            accessibilityLabel={t('imports.progress.title')}
          />
        </StateCard>
      </ImportLayout>
    );
  }

  return (
    <ImportLayout
      isList
      step="review"
      onBack={onBack}
      footer={
        <>
          <ErrorBanner
            message={
              confirm.errorMessage && `${confirm.errorMessage} ${t('imports.nothingImported')}`
            }
          />
          {undecidedRows.length > 0 && (
            <AppText variant="footnote" color="textMuted" align="center">
              {t('imports.review.undecidedHint', { count: undecidedRows.length })}
            </AppText>
          )}
          <Button
            label={getConfirmLabel()}
            isDisabled={undecidedRows.length > 0}
            onPress={() => confirm.run(undefined, leaveAfterImport)}
          />
        </>
      }
    >
      <ReviewList previews={review.previews} confirmation={confirmation} />
    </ImportLayout>
  );
}
