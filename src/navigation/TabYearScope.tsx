import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FiscalYearsContext, useFiscalYears } from '../contexts/LedgerContext';

/** A tab takes a new fiscal year when it has the focus, so selecting a year renders one tab. */
export function TabYearScope({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const fiscalYears = useFiscalYears();
  const [shownFiscalYears, setShownFiscalYears] = useState(fiscalYears);
  if (isFocused && shownFiscalYears !== fiscalYears) setShownFiscalYears(fiscalYears);

  return <FiscalYearsContext value={shownFiscalYears}>{children}</FiscalYearsContext>;
}
