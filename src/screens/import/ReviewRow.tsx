import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { useFormatters } from '../../contexts/FormattersContext';
import {
  getRowAction,
  isRowUndecided,
  type PreviewRow,
  type RowDecisions,
} from '../../domain/imports/importPreview';
import type { SkippedRow } from '../../domain/imports/statement';
import { sizes, spacing, type Tone } from '../../theme';
import { useSkipReason } from './useSkipReason';

interface ReviewRowProps {
  row: PreviewRow | SkippedRow;
  decisions: RowDecisions;
  /** Given when the file has several accounts. */
  accountName?: string;
  onPress: (row: PreviewRow) => void;
}

const STATUS_TONES = {
  new: 'info',
  linked: 'positive',
  undecided: 'warning',
  duplicate: 'neutral',
  leftOut: 'neutral',
  skipped: 'warning',
} satisfies Record<string, Tone>;
type RowStatus = keyof typeof STATUS_TONES;

export function ReviewRow({ row, decisions, accountName, onPress }: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatAmount } = useFormatters();
  const getSkipReason = useSkipReason();
  const isSkipped = 'reason' in row;
  const status = isSkipped ? 'skipped' : getRowStatus(row, decisions);
  const textColor = ['duplicate', 'leftOut', 'skipped'].includes(status) ? 'textMuted' : 'text';
  const title = row.description || t('imports.review.noDescription');

  function describeRow({ date, flag }: PreviewRow): string {
    const dateText = formatDate(date, 'short');
    if (flag.kind === 'new') return dateText;
    const description = 'line' in flag ? flag.line.description : '';
    return t(`imports.flags.${flag.kind}`, { date: dateText, description });
  }

  const subtitle = [accountName, isSkipped ? getSkipReason(row) : describeRow(row)]
    .filter(Boolean)
    .join(' · ');
  const statusLabel = t(`imports.statuses.${status}`);
  const content = (
    <>
      <View style={styles.texts}>
        <AppText weight="semibold" color={textColor} numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="footnote" color="textMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      <View style={styles.trailing}>
        {!isSkipped && (
          <AmountText
            kind="signed"
            weight="semibold"
            cents={row.amountCents}
            color={textColor === 'text' ? undefined : textColor}
          />
        )}
        <Badge label={statusLabel} tone={STATUS_TONES[status]} style={styles.badge} />
      </View>
    </>
  );

  if (isSkipped) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      role="button"
      accessibilityLabel={[title, formatAmount(row.amountCents), subtitle, statusLabel].join(', ')}
      feedback="highlight"
      onPress={() => onPress(row)}
      style={styles.row}
    >
      {content}
    </AppPressable>
  );
}

function getRowStatus(row: PreviewRow, decisions: RowDecisions): RowStatus {
  if (isRowUndecided(row, decisions)) return 'undecided';
  const action = getRowAction(row, decisions);
  if (action === 'skip') return 'line' in row.flag ? 'duplicate' : 'leftOut';
  return action === 'link' ? 'linked' : 'new';
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  trailing: { alignItems: 'flex-end', gap: 2 },
  badge: { alignSelf: 'flex-end' },
});
