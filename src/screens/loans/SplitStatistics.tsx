import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../contexts/FormattersContext';
import type { InstalmentSplit } from '../../domain/loans/instalmentSplits';
import { sumCents } from '../../domain/money';
import { Statistics } from '../shared/Statistics';

const PARTS = ['principal', 'interest', 'insurance'] as const;

/** The principal, interest and insurance of `splits` together, without the parts that are zero. */
export function SplitStatistics({ splits }: { splits: readonly InstalmentSplit[] }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const items = PARTS.flatMap((part) => {
    const cents = sumCents(splits, (split) => split[`${part}Cents`]);
    return cents === 0 ? [] : { label: t(`loans.${part}`), value: formatAmount(cents) };
  });
  return <Statistics items={items} />;
}
