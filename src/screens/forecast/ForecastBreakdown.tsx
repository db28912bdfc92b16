import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Divider } from '../../components/Divider';
import { SectionHeader } from '../../components/SectionHeader';
import { FORECAST_PARTS, type Projection } from '../../domain/forecast/cashForecast';
import { sumCents } from '../../domain/money';
import { spacing, useLayout } from '../../theme';

const PART_ICONS = {
  income: { icon: 'arrow-down', color: 'green' },
  bill: { icon: 'repeat', color: 'blue' },
  instalment: { icon: 'document-text', color: 'orange' },
  transfer: { icon: 'swap-horizontal', color: 'slate' },
  entry: { icon: 'calendar', color: 'violet' },
  other: { icon: 'basket', color: 'amber' },
} as const;

/** What takes the balance from today's to the one in 90 days. */
export function ForecastBreakdown({ projection }: { projection: Projection }): ReactElement | null {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { partsCents } = projection;
  const parts = FORECAST_PARTS.filter((part) => partsCents[part] !== 0);
  if (parts.length === 0) return null;

  return (
    <Card>
      <SectionHeader variant="card" title={t('forecast.breakdown.title')} />
      {parts.map((part) => (
        <View key={part} accessible style={styles.row}>
          {!isNarrow && <CategoryIcon {...PART_ICONS[part]} size={30} />}
          <AppText style={styles.label}>{t(`forecast.breakdown.${part}`)}</AppText>
          <AmountText cents={partsCents[part]} kind="signed" />
        </View>
      ))}
      <Divider />
      <View accessible style={styles.row}>
        <AppText weight="semibold" style={styles.label}>
          {t('forecast.breakdown.change')}
        </AppText>
        <AmountText cents={sumCents(parts, (part) => partsCents[part])} kind="signed" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
