import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../components/Icon';
import { useFiscalYears } from '../contexts/LedgerContext';
import { useUnlockedRunningYear } from '../hooks/ledger/useUnlockedRunningYear';
import { useSnackbar } from '../hooks/useSnackbar';

interface NewEntryAction {
  label: string;
  icon: IconName;
  isLocked: boolean;
  onPress: () => void;
}

/** The main button of the tab bar and the rail. In a locked year it offers the running one. */
export function useNewEntryAction(): NewEntryAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { selectedYear, selectYear } = useFiscalYears();
  const { isLocked } = selectedYear;
  const runningYear = useUnlockedRunningYear();

  function openEditor(): void {
    navigation.navigate('EntryEditor');
  }

  function explainLock(): void {
    showSnackbar({
      message: t('common.lockedYear', { year: selectedYear.label }),
      tone: 'error',
      action: runningYear && {
        label: t('navigation.newEntryInYear', { year: runningYear.label }),
        onPress: () => {
          selectYear(runningYear.id);
          openEditor();
        },
      },
    });
  }

  return isLocked
    ? { label: t('navigation.yearLocked'), icon: 'lock-closed', isLocked, onPress: explainLock }
    : { label: t('navigation.newEntry'), icon: 'add', isLocked, onPress: openEditor };
}
