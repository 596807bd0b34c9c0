// The Android favourites widget: as many rows as its height allows.

import {
  buildAppUrl,
  type FavouritesContent,
  type WaitCard,
} from '@wayover/shared';
import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { translate } from '../../i18n';
import { spacing } from '../../theme';
import { surfaceColors, toneColors } from '../../theme/surfaceColors';
import {
  buildLinkProps,
  FRAME_VERTICAL_PADDING,
  LayoutFrame,
  LayoutText,
} from './layoutParts';

const ROW_HEIGHT = 48;
const PILL_HEIGHT = 32;

function WaitRow({ card }: { card: WaitCard }): ReactElement {
  const { fill, text, rim } = toneColors[card.tone];
  return (
    <FlexWidget
      {...buildLinkProps(card.url, card.spokenText)}
      style={{
        width: 'match_parent',
        height: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
      }}
    >
      <FlexWidget style={{ flex: 1, marginRight: spacing.sm }}>
        <LayoutText text={card.crossingName} size={14} weight="semibold" />
        <LayoutText
          text={card.summaryText}
          size={12}
          color={surfaceColors.secondary}
        />
      </FlexWidget>
      <FlexWidget
        style={{
          height: PILL_HEIGHT,
          justifyContent: 'center',
          paddingHorizontal: spacing.md,
          borderRadius: PILL_HEIGHT / 2,
          borderWidth: 1,
          borderColor: rim ?? fill,
          backgroundColor: fill,
        }}
      >
        <LayoutText
          text={card.waitText}
          size={card.tone === 'none' ? 11 : 16}
          weight="bold"
          color={text}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

interface FavouritesLayoutProps {
  content: FavouritesContent;
  height: number;
}

export function FavouritesLayout({
  content,
  height,
}: FavouritesLayoutProps): ReactElement {
  const rowCount = Math.max(
    1,
    Math.floor((height - 2 * FRAME_VERTICAL_PADDING) / ROW_HEIGHT)
  );
  return (
    <LayoutFrame
      url={buildAppUrl('/')}
      label={translate('widgets.favourites.title')}
    >
      {content.cards.slice(0, rowCount).map(card => (
        <WaitRow key={card.url} card={card} />
      ))}
    </LayoutFrame>
  );
}
