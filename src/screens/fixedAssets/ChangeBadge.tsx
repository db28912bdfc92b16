import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { useFormatters } from '../../contexts/FormattersContext';
import { calculateChangeRatio } from '../../domain/money';

interface ChangeBadgeProps {
  valueCents: number;
  previousCents: number;
}

/** The change as a percentage. Renders nothing when there is none, or nothing to compare with. */
export function ChangeBadge({ valueCents, previousCents }: ChangeBadgeProps): ReactElement | null {
  const { formatPercent } = useFormatters();
  const ratio = calculateChangeRatio(valueCents, previousCents);
  if (!ratio) return null;
  return (
    <Badge
      tone={ratio > 0 ? 'positive' : 'neutral'}
      icon={ratio > 0 ? 'trending-up' : 'trending-down'}
      label={formatPercent(ratio, { sign: 'always' })}
    />
  );
}
