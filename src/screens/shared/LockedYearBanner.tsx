import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFiscalYears } from '../../contexts/LedgerContext';

/** Renders nothing unless the selected year is locked. */
export function LockedYearBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isLocked, label } = useFiscalYears().selectedYear;
  if (!isLocked) return null;
  return <Banner tone="info" icon="lock-closed" title={t('common.lockedYear', { year: label })} />;
}
