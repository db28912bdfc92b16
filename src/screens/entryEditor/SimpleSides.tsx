import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccounts } from '../../contexts/LedgerContext';
import { findAccount } from '../../domain/journal/categories';
import { convertSimpleToLines, type SimpleValues } from '../../domain/journal/entryForm';
import { EntrySides } from '../journal/EntrySides';

/** What the simple mode will debit and credit, once both accounts are chosen. */
export function SimpleSides({ simple }: { simple: SimpleValues }): ReactElement | null {
  const { accountsById } = useAccounts();
  const [debitAccount, creditAccount] = convertSimpleToLines(simple).map(({ accountId }) =>
    findAccount(accountsById, accountId),
  );
  if (!debitAccount || !creditAccount) return null;
  return (
    <EntrySides
      debitAccounts={[debitAccount]}
      creditAccounts={[creditAccount]}
      tagColor="surface"
      style={styles.sides}
    />
  );
}

const styles = StyleSheet.create({
  sides: { justifyContent: 'center' },
});
