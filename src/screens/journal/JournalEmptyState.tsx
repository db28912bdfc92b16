import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useFormatters } from '../../contexts/FormattersContext';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { ALL_YEARS, isAllYears } from '../../domain/journal/journalChoices';
import type { JournalFilterControls } from '../../hooks/journal/useJournalFilter';
import { useToday } from '../../hooks/useToday';

const EXAMPLE_CENTS = 4250;

/** An empty year invites an import; an empty search offers to widen it. */
export function JournalEmptyState({ controls }: { controls: JournalFilterControls }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatAmountInput } = useFormatters();
  const { fiscalYears, selectedYear } = useFiscalYears();
  const today = useToday();
  const { choices, filter, changeChoices, clearAll } = controls;
  const hasSearch = Boolean(filter.searchTerms?.length);
  const hasChoice = Object.values(choices).some((value) => value !== undefined);
  const hasOtherYears = fiscalYears.length > 1;

  if (!hasSearch && !hasChoice) {
    const isDisabled = selectedYear.isLocked;
    return (
      <EmptyState
        illustration="list"
        icon="download"
        title={
          hasOtherYears
            ? t('journal.empty.yearTitle', { year: selectedYear.label })
            : t('journal.empty.title')
        }
        message={t('journal.empty.message')}
        action={{
          label: t('journal.empty.import'),
          icon: 'download-outline',
          isDisabled,
          onPress: () => navigation.navigate('Import'),
        }}
        secondaryAction={{
          label: t('journal.empty.add'),
          icon: 'add',
          isDisabled,
          onPress: () => navigation.navigate('EntryEditor'),
        }}
      />
    );
  }

  const examples = { date: formatDate(today, 'numeric'), amount: formatAmountInput(EXAMPLE_CENTS) };
  const allYearsAction = {
    label: t('journal.noResults.allYears'),
    onPress: () => changeChoices({ month: undefined, range: ALL_YEARS }),
  };
  return (
    <EmptyState
      illustration="list"
      icon="search"
      title={t('journal.noResults.title')}
      message={
        hasSearch ? t('journal.noResults.message', examples) : t('journal.noResults.filtersMessage')
      }
      action={hasOtherYears && !isAllYears(filter.range) ? allYearsAction : undefined}
      secondaryAction={{ label: t('journal.noResults.clear'), onPress: clearAll }}
    />
  );
}
