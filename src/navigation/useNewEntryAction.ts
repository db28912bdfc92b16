import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../components/Icon';
import { useFiscalYears } from '../contexts/LedgerContext';
import { useSnackbar } from '../hooks/useSnackbar';

interface NewEntryAction {
  label: string;
  icon: IconName;
  isLocked: boolean;
  onPress: () => void;
}

/** The main button of the tab bar and the rail. In a locked year it says why it does nothing. */
export function useNewEntryAction(): NewEntryAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { isLocked, label: year } = useFiscalYears().selectedYear;

  if (isLocked) {
    const onPress = (): void =>
      showSnackbar({ message: t('common.lockedYear', { year }), tone: 'error' });
    return { label: t('navigation.yearLocked'), icon: 'lock-closed', isLocked, onPress };
  }
  const onPress = (): void => navigation.navigate('EntryEditor');
  return { label: t('navigation.newEntry'), icon: 'add', isLocked, onPress };
}
