import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { AccountColor } from '../domain/accounts';
import { spacing, useLayout } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { CategoryIcon } from './CategoryIcon';
import { FittedText } from './FittedText';
import type { IconName } from './Icon';

interface StatCardProps {
  label: string;
  /** Formatted text, which shrinks to fit. */
  value: string;
  icon: IconName;
  color: AccountColor;
  change?: { text: string; isFavorable: boolean };
  /** Muted text after `change`. */
  caption?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** It takes an equal share of a row. */
export function StatCard({
  label,
  value,
  icon,
  color,
  change,
  caption,
  onPress,
  style,
}: StatCardProps): ReactElement {
  const { isNarrow, hasRail } = useLayout();
  const captionVariant = hasRail ? 'footnote' : 'caption2';
  const accessibilityLabel = [label, value, change?.text, caption].filter(Boolean).join(', ');
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={accessibilityLabel}
      style={[styles.card, !hasRail && styles.phoneCard, style]}
    >
      <View style={styles.labelRow}>
        {!isNarrow && <CategoryIcon icon={icon} color={color} size={22} />}
        <AppText
          variant="footnote"
          weight="medium"
          color="textMuted"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      <FittedText text={value} variant={hasRail ? 'title1' : 'title2'} />
      <View style={styles.comparison}>
        {change && (
          <AppText
            variant={captionVariant}
            weight="semibold"
            color={change.isFavorable ? 'positive' : 'text'}
          >
            {change.text}
          </AppText>
        )}
        {caption ? (
          <AppText variant={captionVariant} weight="regular" color="textMuted" style={styles.label}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2 },
  phoneCard: { padding: spacing.md, paddingRight: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 5, marginBottom: 6 },
  comparison: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
  label: { flexShrink: 1, letterSpacing: -0.1 },
});
