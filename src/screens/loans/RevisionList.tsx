import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import type { Loan, LoanRevision } from '../../domain/loans/loans';
import { useDeleteLoanRevision } from '../../hooks/loans/useLoanMutations';
import { useSheet } from '../shared/useSheet';
import { useLoanFormatters } from './useLoanFormatters';

export function RevisionList({ loan }: { loan: Loan }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { formatRate } = useLoanFormatters();
  const removalSheet = useSheet<LoanRevision>();
  const deleteRevision = useDeleteLoanRevision(loan.id);
  const { subject } = removalSheet;
  const removalNotes = [
    t('loans.revisions.removeMessage'),
    ...(subject?.entryId ? [t('loans.schedule.releaseNote')] : []),
  ];

  function renderRevision(revision: LoanRevision): ReactElement {
    const isRepayment = revision.kind === 'earlyRepayment';
    const title = isRepayment
      ? t('loans.revisions.earlyRepayment', { amount: formatAmount(revision.amountCents) })
      : t('loans.revisions.rateChange', { rate: formatRate(revision.annualRatePct) });
    const date = formatDate(revision.date, 'medium');
    return (
      <ListRow
        key={revision.id}
        title={title}
        subtitle={isRepayment ? `${date} · ${t(`loans.repayment.${revision.effect}`)}` : date}
        leading={
          <CategoryIcon
            icon={isRepayment ? 'flash' : 'swap-vertical'}
            color={isRepayment ? 'green' : 'violet'}
          />
        }
        action={
          <IconButton
            icon="trash-outline"
            color="textMuted"
            accessibilityLabel={`${t('loans.revisions.remove')}, ${title}`}
            onPress={() => {
              deleteRevision.reset();
              removalSheet.open(revision);
            }}
          />
        }
      />
    );
  }

  return (
    <>
      {loan.revisions.length > 0 && (
        <>
          <SectionHeader title={t('loans.revisions.title')} />
          <ListGroup>{loan.revisions.map(renderRevision)}</ListGroup>
        </>
      )}
      <ConfirmSheet
        isDestructive
        isVisible={removalSheet.isVisible}
        onClose={removalSheet.close}
        title={t('loans.revisions.removeTitle')}
        message={removalNotes.join(' ')}
        confirmLabel={t('loans.revisions.remove')}
        isLoading={deleteRevision.isPending}
        error={deleteRevision.errorMessage}
        onConfirm={() => subject && deleteRevision.run(subject.id, removalSheet.close)}
      />
    </>
  );
}
