import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SearchField } from '../../components/SearchField';
import { useEntrySelection } from '../../hooks/journal/useEntrySelection';
import { useJournalFilter } from '../../hooks/journal/useJournalFilter';
import type { TabParams } from '../../navigation/routes';
import { TabScreenHeader } from '../../navigation/TabScreenHeader';
import { JournalList } from './JournalList';
import { JournalTitleBar } from './JournalTitleBar';
import { SelectionBar } from './SelectionBar';

// One element for every render, so that a keystroke does not render it again.
const TOP_BAR = <TabScreenHeader />;

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<TabParams, 'Journal'>>();
  const { searchText, setSearchText, controls } = useJournalFilter(params?.drillDown);
  const selection = useEntrySelection(controls.filter);

  return (
    <ScreenLayout
      isTab
      isList
      topBar={TOP_BAR}
      hero={
        <>
          {selection.entriesById ? (
            <SelectionBar entries={[...selection.entriesById.values()]} onEnd={selection.end} />
          ) : (
            <JournalTitleBar />
          )}
          <SearchField
            variant="header"
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('journal.search')}
          />
        </>
      }
    >
      <JournalList controls={controls} selection={selection} />
    </ScreenLayout>
  );
}
