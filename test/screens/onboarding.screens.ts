import { pressButton } from '../support/appSteps';
import { setUpScreenshots } from '../support/screenshots';
import { STATE_VARIANTS } from '../support/screenshots/variants';

const { captureFlow } = setUpScreenshots({ hasSampleData: false });

captureFlow(
  'onboarding',
  { skipOnboarding: false },
  async ({ page, capture }) => {
    await capture('onboarding-waits');
    await pressButton(page, 'Continue');
    await capture('onboarding-schengen');
    await pressButton(page, 'Continue');
    await capture('onboarding-guide');
    await pressButton(page, 'Continue');
    await capture('onboarding-disclaimer');
    await pressButton(page, 'I understand');
    await capture('onboarding-setup');
    await pressButton(page, /Home currency/);
    await capture('onboarding-currency', STATE_VARIANTS);
  }
);
