// The line under a hero figure: an optional bold phrase, then quiet text.

import type { ReactElement } from 'react';

import { useIsNarrow } from '../../theme';
import { AppText } from '../AppText';

interface HeroDetailProps {
  emphasis?: string;
  text: string;
}

export function HeroDetail({ emphasis, text }: HeroDetailProps): ReactElement {
  // A fixed break keeps the card's height constant while the text changes.
  const separator = useIsNarrow() ? '\n' : ' · ';
  return (
    <AppText variant="meta" color="secondary">
      {emphasis !== undefined && (
        <>
          <AppText variant="meta" weight="semibold">
            {emphasis}
          </AppText>
          {separator}
        </>
      )}
      {text}
    </AppText>
  );
}
