import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryIcon } from '../../components/CategoryIcon';
import { OptionSheet } from '../../components/OptionSheet';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { listMonths, type DateRange } from '../../domain/dates';
import { ALL_YEARS, isAllYears } from '../../domain/journal/journalChoices';
import { capitalize } from '../../i18n/formatDates';
import { useSheet } from '../shared/useSheet';
import { MenuChip, type ChoicesProps } from './MenuChip';

/** Selects the year of the whole app, or all years. It also shows the range of a drill-down. */
export function YearChip({ choices: { range }, onChange }: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { fiscalYears, selectedYear, selectYear } = useFiscalYears();
  const sheet = useSheet();

  function describeRange({ startDate, endDate }: Partial<DateRange>): string {
    const fiscalYear = fiscalYears.find(
      (year) => year.startDate === startDate && year.endDate === endDate,
    );
    if (fiscalYear) return fiscalYear.label;
    const start = startDate && formatDate(startDate, 'medium');
    const end = endDate && formatDate(endDate, 'medium');
    if (start && end) return `${start} – ${end}`;
    if (start) return t('journal.filters.since', { date: start });
    return end ? t('journal.filters.until', { date: end }) : t('journal.filters.allYears');
  }

  function selectPeriod(yearId: number | null): void {
    onChange({ month: undefined, range: yearId === null ? ALL_YEARS : undefined });
    if (yearId !== null) selectYear(yearId);
  }

  const isCustomRange = range !== undefined && !isAllYears(range);
  const selectedOption = range ? null : selectedYear.id;
  return (
    <>
      <MenuChip
        name={t('journal.filters.year')}
        value={range ? describeRange(range) : selectedYear.label}
        onPress={sheet.open}
        onClear={isCustomRange ? () => onChange({ range: undefined }) : undefined}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('journal.filters.year')}
        value={isCustomRange ? undefined : selectedOption}
        onSelect={selectPeriod}
        options={[
          {
            value: null,
            label: t('journal.filters.allYears'),
            leading: <CategoryIcon icon="albums" color="slate" />,
          },
          ...[...fiscalYears].reverse().map(({ id, label, isLocked }) => ({
            value: id,
            label,
            leading: (
              <CategoryIcon
                icon={isLocked ? 'lock-closed' : 'calendar'}
                color={isLocked ? 'slate' : 'blue'}
              />
            ),
          })),
        ]}
      />
    </>
  );
}

export function MonthChip({ choices: { month }, onChange }: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { selectedYear } = useFiscalYears();
  const sheet = useSheet();
  return (
    <>
      <MenuChip
        name={t('journal.filters.month')}
        value={month && capitalize(formatMonth(month, 'shortName'))}
        onPress={sheet.open}
        onClear={() => onChange({ month: undefined })}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('journal.filters.month')}
        value={month ?? null}
        onSelect={(value) => onChange({ month: value ?? undefined, range: undefined })}
        options={[
          { value: null, label: t('journal.filters.allMonths') },
          ...listMonths(selectedYear).map((value) => ({
            value,
            label: capitalize(formatMonth(value, 'long')),
          })),
        ]}
      />
    </>
  );
}
