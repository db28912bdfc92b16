import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFormatters } from '../../contexts/FormattersContext';
import { useAccounts } from '../../contexts/LedgerContext';
import { findAccount } from '../../domain/journal/categories';
import { EMPTY_LINE, type BalancingChange } from '../../domain/journal/lineValues';
import type { EntryFormControls } from './useEntryForm';

interface UnbalancedBannerProps {
  controls: EntryFormControls;
  balancingChange: BalancingChange;
}

export function UnbalancedBanner({
  controls,
  balancingChange,
}: UnbalancedBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput } = useFormatters();
  const { accountsById } = useAccounts();
  const { lines } = controls.values;
  const { lowerSide, lineIndex, side, differenceCents, amountCents } = balancingChange;
  const amount = formatAmount(differenceCents);
  const line = lines[lineIndex] ?? EMPTY_LINE;
  const account = findAccount(accountsById, line.accountId);

  function balanceLines(): void {
    const balancedLines = [...lines];
    balancedLines[lineIndex] = { ...line, [side]: formatAmountInput(amountCents) };
    controls.change({ lines: balancedLines });
  }

  return (
    <Banner
      tone="error"
      title={t('entryEditor.unbalanced.title')}
      message={t(
        `entryEditor.unbalanced.${lowerSide === 'debit' ? 'lowerDebits' : 'lowerCredits'}`,
        {
          amount,
        },
      )}
      action={{
        label: t(`entryEditor.unbalanced.${side === lowerSide ? 'add' : 'subtract'}`, {
          amount,
          line: account?.name ?? t('entryEditor.unbalanced.line', { number: lineIndex + 1 }),
        }),
        onPress: balanceLines,
      }}
    />
  );
}
