import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { CategoryIcon } from '../components/CategoryIcon';
import { OptionSheet } from '../components/OptionSheet';
import { useFormatters } from '../contexts/FormattersContext';
import { useFiscalYears } from '../contexts/LedgerContext';
import type { FiscalYear } from '../domain/fiscalYears';

export function FiscalYearSelector(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { fiscalYears, selectedYear, selectYear } = useFiscalYears();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function describeYear({ startDate, endDate, isLocked }: FiscalYear): string {
    const range = `${formatDate(startDate, 'medium')} – ${formatDate(endDate, 'medium')}`;
    return isLocked ? `${range} · ${t('navigation.locked')}` : range;
  }

  const labelKey = selectedYear.isLocked ? 'navigation.lockedYearLabel' : 'navigation.yearLabel';
  return (
    <>
      <Button
        variant="header"
        label={selectedYear.label}
        accessibilityLabel={t(labelKey, { year: selectedYear.label })}
        icon={selectedYear.isLocked ? 'lock-closed' : undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('navigation.chooseYear')}
        value={selectedYear.id}
        onSelect={selectYear}
        options={[...fiscalYears].reverse().map((fiscalYear) => ({
          value: fiscalYear.id,
          label: fiscalYear.label,
          description: describeYear(fiscalYear),
          leading: fiscalYear.isLocked ? (
            <CategoryIcon icon="lock-closed" color="slate" />
          ) : (
            <CategoryIcon icon="calendar" color="blue" />
          ),
        }))}
      />
    </>
  );
}
