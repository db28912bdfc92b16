import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '../../components/BottomSheet';
import type { Loan } from '../../domain/loans/loans';
import { useDeleteLoan } from '../../hooks/loans/useLoanMutations';
import { useLoanDeletionEffects } from '../../hooks/loans/useLoanQueries';
import { DeletionSheet } from '../wealth/DeletionSheet';

interface LoanDeletionSheetProps extends Omit<SheetProps, 'title'> {
  loan: Loan;
  onDeleted: () => void;
}

export function LoanDeletionSheet({
  loan,
  onDeleted,
  ...sheetProps
}: LoanDeletionSheetProps): ReactElement {
  const { t } = useTranslation();
  const deleteLoan = useDeleteLoan();
  const effects = useLoanDeletionEffects(loan.id, sheetProps.isVisible && !deleteLoan.isPending);
  return (
    <DeletionSheet
      {...sheetProps}
      name={loan.name}
      message={t('loans.editor.deleteMessage')}
      effects={effects}
      action={deleteLoan}
      onConfirm={() => deleteLoan.run(loan.id, onDeleted)}
    />
  );
}
