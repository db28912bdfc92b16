import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeaderFigure } from '../../components/HeaderFigure';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useFiscalYears } from '../../contexts/LedgerContext';
import { isDateInRange } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { TabScreenHeader } from '../../navigation/TabScreenHeader';

interface WealthTabLayoutProps {
  label: string;
  /** Replaces `label` while another fiscal year is selected: the figures are always today's. */
  todayLabel: string;
  totalCents: number | undefined;
  isError: boolean;
  addLabel: string;
  onAdd: () => void;
  children: ReactNode;
}

export function WealthTabLayout(props: WealthTabLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentYear = isDateInRange(useToday(), useFiscalYears().selectedYear);
  const hero = (
    <HeaderFigure
      label={isCurrentYear ? props.label : props.todayLabel}
      cents={props.totalCents}
      isError={props.isError}
      accessory={
        <Button
          variant="header"
          icon="add"
          label={t('common.add')}
          accessibilityLabel={props.addLabel}
          onPress={props.onAdd}
        />
      }
    />
  );
  return (
    <ScreenLayout isTab topBar={<TabScreenHeader />} hero={hero}>
      {props.children}
    </ScreenLayout>
  );
}
