import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { useUnlockedRunningYear } from '../../hooks/ledger/useUnlockedRunningYear';

/** Renders nothing unless the selected year is locked. */
export function LockedYearBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { selectedYear, selectYear } = useFiscalYears();
  const runningYear = useUnlockedRunningYear();
  if (!selectedYear.isLocked) return null;
  return (
    <Banner
      tone="info"
      icon="lock-closed"
      title={t('common.lockedYear', { year: selectedYear.label })}
      action={
        runningYear && {
          label: t('common.goToYear', { year: runningYear.label }),
          onPress: () => selectYear(runningYear.id),
        }
      }
    />
  );
}
