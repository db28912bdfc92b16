import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { listYearsToLock, listYearsToUnlock, type FiscalYear } from '../../domain/fiscalYears';
import { useUnclassifiedSummary } from '../../hooks/reports/useReports';
import { useLockFiscalYear, useUnlockFiscalYear } from '../../hooks/reports/useYearLock';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useToday } from '../../hooks/useToday';
import { PasswordSheet } from '../shared/PasswordSheet';
import { useSheet, type SheetState } from '../shared/useSheet';
import { useTourTarget } from '../tour/tourTargets';
import { LockBalanceWarnings } from './LockBalanceWarnings';

/** The sheet's subject is the list of the years that change, oldest first. */
interface YearSheetProps {
  sheet: SheetState<FiscalYear[]>;
}

/** Locks or unlocks the selected year. */
export function YearLockButton(): ReactElement {
  const { t } = useTranslation();
  const lockRef = useTourTarget('lock');
  const { fiscalYears, selectedYear } = useFiscalYears();
  const lockSheet = useSheet<FiscalYear[]>();
  const unlockSheet = useSheet<FiscalYear[]>();
  return (
    <>
      {selectedYear.isLocked ? (
        <Button
          ref={lockRef}
          variant="header"
          icon="lock-open"
          label={t('reports.unlock.button')}
          onPress={() => unlockSheet.open(listYearsToUnlock(fiscalYears, selectedYear.id))}
        />
      ) : (
        <Button
          ref={lockRef}
          variant="header"
          icon="lock-closed"
          label={t('reports.lock.button')}
          onPress={() => lockSheet.open(listYearsToLock(fiscalYears, selectedYear.id))}
        />
      )}
      <LockYearSheet key={lockSheet.key} sheet={lockSheet} />
      <UnlockYearSheet sheet={unlockSheet} />
    </>
  );
}

function LockYearSheet({ sheet }: YearSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { selectedYear, selectYear } = useFiscalYears();
  const { id, label: year, endDate } = selectedYear;
  const hasEnded = useToday() > endDate;
  const showSnackbar = useSnackbar();
  const lock = useLockFiscalYear();
  const years = sheet.subject ?? [];
  const earlierYears = years.slice(0, -1);
  const unclassified = useUnclassifiedSummary({ startDate: years[0]?.startDate, endDate });
  const unclassifiedCount = unclassified.data?.entryCount ?? 0;

  function lockYear(): void {
    // A locked year stops being the default one, so it needs an explicit selection to stay shown.
    selectYear(id);
    lock.run(id, handleLocked);
  }

  function handleLocked(): void {
    sheet.close();
    showSnackbar({ message: t('reports.lock.done', { year }) });
  }

  return (
    <ConfirmSheet
      isVisible={sheet.isVisible}
      onClose={sheet.close}
      title={t('reports.lock.title', { year })}
      message={t('reports.lock.message', { date: formatDate(endDate, 'long') })}
      confirmLabel={t('reports.lock.confirm', { year, count: years.length })}
      isLoading={lock.isPending}
      error={lock.errorMessage}
      onConfirm={lockYear}
    >
      {earlierYears.length > 0 && (
        <Banner
          icon="lock-closed"
          message={t('reports.lock.earlierYears', describeYears(earlierYears))}
        />
      )}
      {!hasEnded && <Banner tone="warning" message={t('reports.lock.notEnded', { year })} />}
      {unclassifiedCount > 0 && (
        <Banner
          tone="warning"
          message={t('reports.lock.unclassified', { count: unclassifiedCount })}
        />
      )}
      <LockBalanceWarnings />
    </ConfirmSheet>
  );
}

function UnlockYearSheet({ sheet }: YearSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, label: year } = useFiscalYears().selectedYear;
  const showSnackbar = useSnackbar();
  const unlockFiscalYear = useUnlockFiscalYear();
  const years = sheet.subject ?? [];
  const laterYears = years.slice(1);

  async function handleVerified(): Promise<void> {
    await unlockFiscalYear(id);
    sheet.close();
    showSnackbar({ message: t('reports.unlock.done', { year }) });
  }

  return (
    <PasswordSheet
      isVisible={sheet.isVisible}
      onClose={sheet.close}
      title={t('reports.unlock.title', { year })}
      message={t('reports.unlock.message')}
      confirmLabel={t('reports.unlock.confirm', { year, count: years.length })}
      onVerified={handleVerified}
    >
      {laterYears.length > 0 && (
        <Banner
          icon="lock-open"
          message={t('reports.unlock.laterYears', describeYears(laterYears))}
        />
      )}
    </PasswordSheet>
  );
}

function describeYears(years: FiscalYear[]): { count: number; first?: string; last?: string } {
  return { count: years.length, first: years[0]?.label, last: years.at(-1)?.label };
}
