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
  const { lineIndex, side, differenceCents, amountCents } = balancingChange;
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
      message={t(`entryEditor.unbalanced.${side === 'debit' ? 'lowerDebits' : 'lowerCredits'}`, {
        amount,
      })}
      action={{
        label: account
          ? t('entryEditor.unbalanced.addToAccount', { amount, account: account.name })
          : t('entryEditor.unbalanced.addToLine', { amount, number: lineIndex + 1 }),
        onPress: balanceLines,
      }}
    />
  );
}
