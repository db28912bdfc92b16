import { useNavigation } from '@react-navigation/native';
import type { JournalDrillDown } from '../domain/journalDrillDown';

/** Opens the Journal tab on exactly the entries behind a figure. */
export function useOpenJournal(): (drillDown: JournalDrillDown) => void {
  const navigation = useNavigation();
  return (drillDown) =>
    navigation.navigate('Tabs', { screen: 'Journal', params: { drillDown } }, { pop: true });
}
