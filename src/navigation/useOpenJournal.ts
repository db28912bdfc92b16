import { useNavigation } from '@react-navigation/native';
import type { JournalDrillDown } from '../domain/journal/journalDrillDown';

/** Opens the Journal tab on exactly the entries behind a figure. */
export function useOpenJournal(): (drillDown: JournalDrillDown) => void {
  const navigation = useNavigation();
  return (drillDown) => {
    // The Journal applies each object once, so a second press on one figure needs a copy.
    const params = { drillDown: { ...drillDown } };
    navigation.navigate('Tabs', { screen: 'Journal', params }, { pop: true });
  };
}
