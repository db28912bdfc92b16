import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useFormatters } from '../../contexts/FormattersContext';
import { countStatementRows, type Statement } from '../../domain/imports/statement';
import { sizes, spacing } from '../../theme';
import { useSkipReason } from './useSkipReason';

const PREVIEW_ROW_COUNT = 3;

/** The first rows as the current mapping reads them. */
export function LivePreview({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getSkipReason = useSkipReason();
  const { rows, skippedRows } = statement;
  const [skippedRow] = skippedRows;
  const isMostlyReadable = rows.length > skippedRows.length;

  return (
    <>
      <SectionHeader
        title={t('imports.columns.livePreview')}
        trailing={
          <Badge
            tone={isMostlyReadable ? 'positive' : 'warning'}
            icon={isMostlyReadable ? 'checkmark' : 'alert'}
            label={t('imports.columns.readable', {
              readableCount: rows.length,
              count: countStatementRows([statement]),
            })}
          />
        }
      />
      {!isMostlyReadable && (
        <Banner
          tone="warning"
          title={t('imports.columns.check')}
          message={skippedRow ? getSkipReason(skippedRow) : t('imports.review.empty')}
        />
      )}
      {rows.length > 0 && (
        <ListGroup dividerInset="text">
          {rows.slice(0, PREVIEW_ROW_COUNT).map(({ rowNumber, date, description, amountCents }) => (
            <View accessible key={rowNumber} style={styles.row}>
              <AppText variant="footnote" color="textMuted" isTabular>
                {formatDate(date, 'short')}
              </AppText>
              <AppText
                variant="footnote"
                weight="medium"
                numberOfLines={1}
                style={styles.description}
              >
                {description}
              </AppText>
              <AmountText kind="signed" variant="footnote" weight="semibold" cents={amountCents} />
            </View>
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  description: { flex: 1 },
});
