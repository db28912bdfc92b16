import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CategoryIcon } from '../../components/CategoryIcon';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../contexts/FormattersContext';
import { useTheme } from '../../contexts/ThemeContext';
import { SEED_ACCOUNTS } from '../../domain/seedAccounts';
import { applyOpacity, radii, spacing } from '../../theme';

const BAR_HEIGHTS = [62, 66, 71, 77, 86];

/** A drawing of the app. Its figures are an example, hidden from screen readers. */
export function WelcomeIllustration(): ReactElement {
  const { t } = useTranslation();
  const { colors, palette } = useTheme();
  const { formatPercent, language } = useFormatters();
  const { groceries } = SEED_ACCOUNTS;

  return (
    <View aria-hidden style={styles.frame}>
      <Card style={styles.chartCard}>
        <View style={styles.titleRow}>
          <View style={styles.figure}>
            <AppText variant="caption" color="textMuted">
              {t('profiles.welcome.exampleSurplus')}
            </AppText>
            <AmountText cents={1_887_600} isRounded variant="title1" weight="bold" />
          </View>
          <Badge tone="positive" label={formatPercent(0.111, { sign: 'always' })} />
        </View>
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height, index) => {
            const isLast = index === BAR_HEIGHTS.length - 1;
            const backgroundColor = isLast ? colors.primary : applyOpacity(palette.blue, 0.22);
            return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
          })}
        </View>
      </Card>
      <Card isPadded={false} style={[styles.entryCard, { borderColor: colors.border }]}>
        <ListRow
          title={t('profiles.welcome.exampleEntry')}
          subtitle={groceries[language]}
          leading={<CategoryIcon icon={groceries.icon} color={groceries.color} />}
          trailing={<AmountText cents={3260} kind="expense" />}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 380, alignSelf: 'center', paddingTop: spacing.md },
  chartCard: { width: '78%', marginLeft: spacing.md, transform: [{ rotate: '-4deg' }] },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  figure: { gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 10, paddingBottom: spacing.sm },
  bar: { flex: 1, borderRadius: radii.small },
  entryCard: {
    width: '74%',
    minWidth: 250,
    alignSelf: 'flex-end',
    marginTop: -spacing.lg,
    marginRight: spacing.xs,
    borderWidth: 1,
    boxShadow: '0 4px 16px #00000040',
    transform: [{ rotate: '3deg' }],
  },
});
