import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderFigure } from '../../components/HeaderFigure';
import { useFormatters } from '../../contexts/FormattersContext';
import { toIsoMonth } from '../../domain/dates';
import { calculateDebitCents, summarizeSchedule } from '../../domain/loans/scheduleViews';
import type { ScheduleInput } from '../../domain/loans/loanSchedule';
import { useToday } from '../../hooks/useToday';
import { Statistics } from '../shared/Statistics';

interface LoanPreviewProps {
  /** Null until the typed terms are valid. */
  schedule: ScheduleInput | null;
  insuranceCents: number;
}

const NO_VALUE = '—';

/** The editor's header, which follows the terms as they are typed. */
export function LoanPreview({ schedule, insuranceCents }: LoanPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMonth } = useFormatters();
  const today = useToday();
  const summary = schedule && summarizeSchedule(schedule, today);

  return (
    <HeaderFigure
      label={t(insuranceCents > 0 ? 'loans.editor.withInsurance' : 'loans.monthlyPayment')}
      cents={summary ? calculateDebitCents(summary, insuranceCents) : 0}
    >
      <Statistics
        isOnHeader
        items={[
          {
            label: t('loans.leftToRepay'),
            value: summary ? formatAmount(summary.remainingCents) : NO_VALUE,
          },
          {
            label: t('loans.totalInterest'),
            value: summary ? formatAmount(summary.totalInterestCents) : NO_VALUE,
          },
          {
            label: t('loans.lastPayment'),
            value: summary ? formatMonth(toIsoMonth(summary.endDate), 'medium') : NO_VALUE,
          },
        ]}
      />
    </HeaderFigure>
  );
}
