// The Android Schengen widget: days left, a bar of the days used and one date.

import type { SchengenContent } from '@wayover/shared';
import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { spacing } from '../../theme';
import { surfaceColors } from '../../theme/surfaceColors';
import { LayoutFrame, LayoutText } from './layoutParts';

const BAR_HEIGHT = 6;
const MIN_HEIGHT_WITH_DISCLAIMER = 140;

function UsageBar({ content }: { content: SchengenContent }): ReactElement {
  // The library reads a weight as an integer.
  const usedPercent = Math.round(content.usedFraction * 100);
  const shape = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  return (
    <FlexWidget
      style={{
        ...shape,
        width: 'match_parent',
        flexDirection: 'row',
        marginBottom: spacing.sm,
        backgroundColor: surfaceColors.divider,
      }}
    >
      <FlexWidget
        style={{
          ...shape,
          flex: usedPercent,
          backgroundColor:
            surfaceColors[content.isOverLimit ? 'error' : 'accent'],
        }}
      />
      <FlexWidget style={{ flex: 100 - usedPercent }} />
    </FlexWidget>
  );
}

interface SchengenLayoutProps {
  content: SchengenContent;
  height: number;
}

export function SchengenLayout({
  content,
  height,
}: SchengenLayoutProps): ReactElement {
  const { accent, error, secondary, text } = surfaceColors;
  return (
    <LayoutFrame url={content.url} label={content.spokenText}>
      <LayoutText
        text={content.title}
        size={13}
        weight="semibold"
        color={accent}
      />
      <FlexWidget style={{ flexDirection: 'row', flexGap: spacing.xs }}>
        <LayoutText
          text={content.figureText}
          size={36}
          weight="bold"
          color={content.isOverLimit ? error : text}
        />
        <LayoutText text={content.unitText} size={13} color={secondary} />
      </FlexWidget>
      <UsageBar content={content} />
      <LayoutText text={content.outlookText} size={12} weight="semibold" />
      {height >= MIN_HEIGHT_WITH_DISCLAIMER && (
        <LayoutText text={content.disclaimerText} size={11} color={secondary} />
      )}
    </LayoutFrame>
  );
}
