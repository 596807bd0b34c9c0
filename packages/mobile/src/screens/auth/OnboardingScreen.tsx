// The first launch: slides, then the disclaimer, then currency and passport.
// Skip leaves only the slides.

import { useState, type ReactElement } from 'react';

import { DisclaimerStep } from '../../components/onboarding/DisclaimerStep';
import { IntroSlides } from '../../components/onboarding/IntroSlides';
import { SetupStep } from '../../components/onboarding/SetupStep';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePreferences } from '../../hooks/usePreferences';

export function OnboardingScreen(): ReactElement {
  const { preferences, updatePreferences } = usePreferences();
  const showError = useErrorToast();
  const [step, setStep] = useState<'slides' | 'disclaimer' | 'setup'>('slides');
  useAndroidBack(step !== 'slides', () =>
    setStep(step === 'setup' ? 'disclaimer' : 'slides')
  );

  switch (step) {
    case 'slides':
      return <IntroSlides onFinish={() => setStep('disclaimer')} />;
    case 'disclaimer':
      return <DisclaimerStep onAccept={() => setStep('setup')} />;
    case 'setup':
      return (
        <SetupStep
          initialChoices={preferences}
          onFinish={choices =>
            updatePreferences({ ...choices, isOnboarded: true }).catch(
              showError
            )
          }
        />
      );
  }
}
