// The line that every Schengen screen carries.

import type { ReactElement } from 'react';

import { translate } from '../../i18n';
import { AppText } from '..';

/** The line does not scroll, so its height is taken from the content. */
const MAX_FONT_SCALE = 1.1;

export function Disclaimer(): ReactElement {
  return (
    <AppText
      variant="meta"
      color="secondary"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {translate('schengen.disclaimer')}
    </AppText>
  );
}
