import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccounts } from '../../contexts/LedgerContext';
import type { BudgetReport, UnbudgetedLine } from '../../domain/budget/budgetReport';
import { spacing, useLayout } from '../../theme';

const COLLAPSED_LINE_COUNT = 5;

interface UnbudgetedListProps {
  report: BudgetReport;
  onSelect: (line: UnbudgetedLine) => void;
}

export function UnbudgetedList({ report, onSelect }: UnbudgetedListProps): ReactElement | null {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { accountsById } = useAccounts();
  const [isExpanded, setIsExpanded] = useState(false);
  const { unbudgetedLines, unbudgetedCents } = report;
  if (unbudgetedLines.length === 0) return null;
  const shownLines = isExpanded ? unbudgetedLines : unbudgetedLines.slice(0, COLLAPSED_LINE_COUNT);

  return (
    <>
      <SectionHeader
        title={t('budget.unbudgeted')}
        trailing={<AmountText cents={unbudgetedCents} variant="footnote" color="textMuted" />}
        style={styles.header}
      />
      <ListGroup dividerInset={isNarrow ? 'text' : 'icon'}>
        {shownLines.map((line) => {
          const account = accountsById.get(line.accountId);
          return (
            account && (
              <ListRow
                key={account.id}
                title={account.name}
                leading={!isNarrow && <CategoryIcon icon={account.icon} color={account.color} />}
                trailing={<AmountText cents={line.spentCents} />}
                hasChevron={false}
                onPress={() => onSelect(line)}
              />
            )
          );
        })}
      </ListGroup>
      {shownLines.length < unbudgetedLines.length && (
        <Button variant="text" label={t('common.seeAll')} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
});
