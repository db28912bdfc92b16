import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SwitchRow } from '../../components/Switch';
import { ToneIcon } from '../../components/ToneIcon';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import { type AccountPreview, projectClosingBalance } from '../../domain/imports/importPreview';
import type { ImportConfirmation } from '../../hooks/imports/useImportConfirmation';
import { spacing } from '../../theme';

interface BalanceCardProps {
  preview: AccountPreview;
  confirmation: ImportConfirmation;
}

/** Compares the statement's closing balance, when it has one, with the books after the import. */
export function BalanceCard({ preview, confirmation }: BalanceCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { accountsById } = useAccounts();
  const { accountId, rows, balance } = preview;
  const { decisions } = confirmation;
  const isOpeningSet = confirmation.openingAccountIds.includes(accountId);
  const projection = useMemo(
    () => balance && projectClosingBalance(rows, balance, decisions, isOpeningSet),
    [rows, balance, decisions, isOpeningSet],
  );
  if (!balance || !projection) return null;

  const { movementCents, openingChangeCents, afterCents, differenceCents } = projection;
  const isMatching = differenceCents === 0;
  const difference = formatAmount(differenceCents, { sign: 'never' });

  return (
    <Card>
      <View style={styles.heading}>
        <ToneIcon
          icon={isMatching ? 'checkmark-done' : 'alert'}
          tone={isMatching ? 'positive' : 'warning'}
        />
        <View style={styles.grow}>
          <AppText role="heading" weight="semibold" color={isMatching ? 'positive' : 'warning'}>
            {isMatching
              ? t('imports.balance.matches')
              : t('imports.balance.differs', { difference })}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {`${accountsById.get(accountId)?.name ?? ''}, ${formatDate(balance.date, 'medium')}`}
          </AppText>
        </View>
      </View>
      <View style={styles.figures}>
        <Figure label={t('imports.balance.before')} cents={balance.booksCents} />
        {openingChangeCents !== 0 && (
          <Figure
            label={t(isOpeningSet ? 'common.openingEntry' : 'imports.balance.openingChange')}
            cents={openingChangeCents}
          />
        )}
        <Figure label={t('imports.balance.movement')} cents={movementCents} />
        <Divider />
        <Figure isTotal label={t('imports.balance.after')} cents={afterCents} />
        <Figure isTotal label={t('imports.balance.statement')} cents={balance.statementCents} />
      </View>
      {!isMatching && !balance.canSetOpeningBalance && (
        <AppText variant="footnote" color="textMuted">
          {t('imports.balance.differsHint')}
        </AppText>
      )}
      {balance.canSetOpeningBalance && (
        <SwitchRow
          title={t('imports.balance.setOpening')}
          subtitle={t('imports.balance.setOpeningHint')}
          value={isOpeningSet}
          onValueChange={(isAccepted) => confirmation.setOpeningBalance(accountId, isAccepted)}
          style={styles.switchRow}
        />
      )}
    </Card>
  );
}

function Figure({ label, cents, isTotal }: { label: string; cents: number; isTotal?: boolean }) {
  const textProps = {
    variant: 'footnote',
    weight: isTotal ? 'semibold' : 'regular',
    color: isTotal ? 'text' : 'textMuted',
  } as const;
  return (
    <View accessible style={styles.figure}>
      <AppText {...textProps} style={styles.grow}>
        {label}
      </AppText>
      <AmountText {...textProps} cents={cents} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  figures: { gap: 6 },
  figure: { flexDirection: 'row', gap: spacing.md },
  switchRow: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
});
