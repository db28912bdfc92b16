import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CategoryIcon } from '../../components/CategoryIcon';
import { useIosAnnouncement } from '../../components/useIosAnnouncement';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing, useLayout } from '../../theme';
import { TOUR_STEPS, type TourStep } from './tourSteps';

interface TourCardProps {
  step: TourStep;
  stepIndex: number;
  onNext: () => void;
  onSkip: () => void;
}

export function TourCard({ step, stepIndex, onNext, onSkip }: TourCardProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const isLastStep = stepIndex === TOUR_STEPS.length - 1;
  useIosAnnouncement(`${t(`tour.${step.name}.title`)}. ${t(`tour.${step.name}.message`)}`);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View accessible aria-live="polite" onAccessibilityEscape={onSkip} style={styles.texts}>
        <View style={styles.header}>
          <CategoryIcon icon={step.icon} color="blue" size={sizes.touchTarget} />
          <View style={styles.titles}>
            <AppText variant="caption" weight="semibold" color="primaryText">
              {t('tour.step', { number: stepIndex + 1, total: TOUR_STEPS.length })}
            </AppText>
            <AppText role="heading" variant={isNarrow ? 'headline' : 'title2'}>
              {t(`tour.${step.name}.title`)}
            </AppText>
          </View>
        </View>
        <AppText color="textMuted">{t(`tour.${step.name}.message`)}</AppText>
      </View>
      <View style={styles.footer}>
        {!isNarrow && <StepDots stepIndex={stepIndex} />}
        {!isLastStep && (
          <Button variant="text" label={t('tour.skip')} onPress={onSkip} style={styles.skip} />
        )}
        <Button
          isCompact
          label={t(isLastStep ? 'tour.finish' : 'tour.next')}
          trailingIcon={isLastStep ? 'checkmark' : 'arrow-forward'}
          onPress={onNext}
        />
      </View>
    </ScrollView>
  );
}

function StepDots({ stepIndex }: { stepIndex: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.dots}>
      {TOUR_STEPS.map(({ name }, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            { backgroundColor: index <= stepIndex ? colors.primary : colors.outline },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  texts: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  dots: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.full },
  currentDot: { width: 18 },
  skip: { paddingHorizontal: 10, marginRight: spacing.xs },
});
