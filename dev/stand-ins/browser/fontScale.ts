// Reports the simulated phone's text size through `Dimensions`, for which
// react-native-web always gives 1.

import { Dimensions } from 'react-native';

import { getDeviceSettings, watchDeviceSettings } from './deviceSettings';

/** Call it before the first render, so that its listener runs before the app's. */
export function syncFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = getDeviceSettings().fontScale;
  });
  watchDeviceSettings(({ fontScale }) => {
    if (fontScale !== Dimensions.get('window').fontScale)
      visualViewport!.dispatchEvent(new Event('resize'));
  });
}
