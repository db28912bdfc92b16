import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import type { SheetProps } from '../../components/BottomSheet';
import { useFormatters } from '../../contexts/FormattersContext';
import type { Loan } from '../../domain/loans/loans';
import type { Instalment } from '../../domain/loans/loanStatus';
import { useCancelInstalment } from '../../hooks/loans/useLoanMutations';
import { RecordPaymentSheet } from './RecordPaymentSheet';

interface InstalmentSheetProps extends Omit<SheetProps, 'title'> {
  loan: Loan;
  instalment: Instalment;
}

/** Records an instalment, or offers the actions on one that has its entry. */
export function InstalmentSheet(props: InstalmentSheetProps): ReactElement {
  const { loan, instalment, ...sheetProps } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const cancelInstalment = useCancelInstalment(loan.id);
  const { entryId, dueDate, period } = instalment;
  const title = t('loans.schedule.paymentOf', { date: formatDate(dueDate, 'long') });
  if (entryId === null) return <RecordPaymentSheet {...props} title={title} />;

  return (
    <ActionSheet
      {...sheetProps}
      title={title}
      actions={[
        {
          label: t('loans.schedule.openEntry'),
          icon: 'receipt-outline',
          onPress: () => navigation.navigate('EntryEditor', { entryId }),
        },
        {
          label: t('loans.schedule.markUnpaid'),
          description: t('loans.schedule.releaseNote'),
          icon: 'arrow-undo-outline',
          isDestructive: true,
          onPress: () => cancelInstalment.run(period),
        },
      ]}
    />
  );
}
