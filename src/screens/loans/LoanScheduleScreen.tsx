import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { IconButton } from '../../components/IconButton';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useSheetPadding } from '../../components/useSheetPadding';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import {
  findPayableInstalment,
  type Instalment,
  type LoanStatus,
} from '../../domain/loans/loanStatus';
import { listScheduleLines } from '../../domain/loans/scheduleViews';
import { useLoanStatuses } from '../../hooks/loans/useLoanQueries';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing, useLayout } from '../../theme';
import { Footnote } from '../shared/Footnote';
import { useResumableSheet } from '../shared/useSheet';
import { PendingScreen } from '../wealth/PendingScreen';
import { InstalmentSheet } from './InstalmentSheet';
import { LoanActions } from './LoanActions';
import { LoanAlerts } from './LoanAlerts';
import { LoanSummary } from './LoanSummary';
import { ScheduleTable, type ScheduleView } from './ScheduleTable';

const VIEWS: readonly ScheduleView[] = ['nearby', 'all', 'years'];

export function LoanScheduleScreen({ route }: StackScreenProps<'LoanSchedule'>): ReactElement {
  const { t } = useTranslation();
  const query = useLoanStatuses();
  const status = query.data?.find(({ loan }) => loan.id === route.params.loanId);
  if (!status) return <PendingScreen query={query} notFoundMessage={t('errors.loanNotFound')} />;
  return <LoanSchedule status={status} />;
}

function LoanSchedule({ status }: { status: LoanStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const { formatAmount, formatDate } = useFormatters();
  const [view, setView] = useState<ScheduleView>('nearby');
  const instalmentSheet = useResumableSheet<Instalment>('instalment');
  const lines = useMemo(() => listScheduleLines(status), [status]);
  const payableInstalment = findPayableInstalment(status, useFiscalYears().lockedThroughDate);
  const listPadding = useSheetPadding(payableInstalment ? 'footer' : 'safeArea');
  const { loan } = status;
  const isList = view === 'all';

  const viewChips = (
    <FilterChipRow>
      {VIEWS.map((option) => (
        <FilterChip
          key={option}
          label={t(`loans.schedule.views.${option}`)}
          isSelected={option === view}
          onPress={() => setView(option)}
        />
      ))}
    </FilterChipRow>
  );
  const table = <ScheduleTable lines={lines} view={view} onSelect={instalmentSheet.open} />;

  return (
    <StackScreenLayout
      title={loan.name}
      onBack={navigation.goBack}
      isList={isList}
      action={
        <IconButton
          variant="header"
          icon="create-outline"
          accessibilityLabel={t('loans.editor.editTitle')}
          onPress={() => navigation.navigate('LoanEditor', { loanId: loan.id })}
        />
      }
      // Above a list the hero is fixed, and would leave a small screen no room for rows.
      hero={isList && isNarrow ? undefined : <LoanSummary status={status} />}
      footer={
        payableInstalment && (
          <Button
            icon="checkmark"
            label={t('loans.schedule.markPaid', {
              date: formatDate(payableInstalment.dueDate, 'dayMonth'),
            })}
            onPress={() => instalmentSheet.open(payableInstalment)}
          />
        )
      }
    >
      {isList ? (
        <View style={[styles.list, listPadding]}>
          {viewChips}
          {table}
        </View>
      ) : (
        <>
          {viewChips}
          <LoanAlerts status={status} />
          {table}
          {loan.insuranceCents > 0 && (
            <Footnote
              text={t('loans.schedule.insuranceNote', {
                amount: formatAmount(loan.insuranceCents),
              })}
            />
          )}
          <LoanActions status={status} />
        </>
      )}
      {instalmentSheet.subject && (
        <InstalmentSheet
          key={instalmentSheet.key}
          isVisible={instalmentSheet.isVisible}
          onClose={instalmentSheet.close}
          loan={loan}
          instalment={instalmentSheet.subject}
        />
      )}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md },
});
