import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { LoanStatus } from '../../domain/loans/loanStatus';
import { useResumableSheet } from '../shared/useSheet';
import { AccountEntriesRow } from '../wealth/AccountEntriesRow';
import { EarlyRepaymentSheet } from './EarlyRepaymentSheet';
import { RateChangeSheet } from './RateChangeSheet';
import { RevisionList } from './RevisionList';

export function LoanActions({ status }: { status: LoanStatus }): ReactElement {
  const { t } = useTranslation();
  const repaymentSheet = useResumableSheet('repayment');
  const rateSheet = useResumableSheet('rateChange');
  const { loan } = status;
  const isRunning = status.nextInstalment !== null;

  return (
    <>
      <ListGroup>
        {isRunning && (
          <ListRow
            title={t('loans.repayment.title')}
            subtitle={t('loans.repayment.subtitle')}
            leading={<CategoryIcon icon="flash" color="green" />}
            onPress={() => repaymentSheet.open()}
          />
        )}
        {isRunning && (
          <ListRow
            title={t('loans.rateChange.title')}
            subtitle={t('loans.rateChange.subtitle')}
            leading={<CategoryIcon icon="swap-vertical" color="violet" />}
            onPress={() => rateSheet.open()}
          />
        )}
        <AccountEntriesRow accountId={loan.accountId} />
      </ListGroup>
      <RevisionList loan={loan} />
      <EarlyRepaymentSheet
        key={`repayment-${repaymentSheet.key}`}
        isVisible={repaymentSheet.isVisible}
        onClose={repaymentSheet.close}
        loan={loan}
      />
      <RateChangeSheet
        key={`rate-${rateSheet.key}`}
        isVisible={rateSheet.isVisible}
        onClose={rateSheet.close}
        loan={loan}
      />
    </>
  );
}
