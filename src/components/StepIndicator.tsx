import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';

interface StepIndicatorProps {
  labels: readonly string[];
  currentIndex: number;
}

/** For the dark header. */
export function StepIndicator({ labels, currentIndex }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const accessibilityLabel = t('components.step', {
    number: currentIndex + 1,
    total: labels.length,
    label: labels[currentIndex],
  });
  return (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
      {labels.map((label, index) => (
        <View key={label} style={styles.step}>
          <View
            style={[
              styles.bar,
              {
                backgroundColor:
                  index <= currentIndex ? colors.onHeaderAccent : colors.headerControl,
              },
            ]}
          />
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            weight={index === currentIndex ? 'semibold' : 'regular'}
            color={index === currentIndex ? 'onHeader' : 'onHeaderMuted'}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radii.full },
});
