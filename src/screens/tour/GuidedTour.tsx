import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { useProfile } from '../../hooks/session/useProfiles';
import { useUpdatePreferences } from '../../hooks/session/useProfileSettings';
import { TourCard } from './TourCard';
import { TourOverlay } from './TourOverlay';
import { TOUR_STEPS } from './tourSteps';
import { useTargetFrame } from './useTargetFrame';

export function GuidedTour(): ReactElement | null {
  return useProfile().tourDone ? null : <TourModal />;
}

function TourModal(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatePreferences = useUpdatePreferences();
  const [step, setStep] = useState(TOUR_STEPS[0]);
  const targetFrame = useTargetFrame(step.targetNames);
  const stepIndex = TOUR_STEPS.indexOf(step);

  function endTour(): void {
    // A reset, so that Android's back button does not retrace the tour's tabs.
    if (stepIndex > 0) navigation.reset({ routes: [{ name: 'Tabs' }] });
    updatePreferences.run({ tourDone: true });
  }

  function showNextStep(): void {
    const nextStep = TOUR_STEPS[stepIndex + 1];
    if (!nextStep) return endTour();
    navigation.navigate('Tabs', { screen: nextStep.tab });
    setStep(nextStep);
  }

  // A preference that cannot be saved must not leave the tour covering the app.
  if (updatePreferences.error) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('tour.title')}
      onRequestClose={endTour}
    >
      <TourOverlay targetFrame={targetFrame}>
        <TourCard step={step} stepIndex={stepIndex} onNext={showNextStep} onSkip={endTour} />
      </TourOverlay>
    </Modal>
  );
}
