// The parts that both Android widgets share. The library calls components as
// plain functions: they cannot use hooks, fragments or React Native views.

import type { WidgetNotice } from '@wayover/shared';
import type { ReactElement, ReactNode } from 'react';
import {
  FlexWidget,
  TextWidget,
  type ColorProp,
  type FlexWidgetProps,
} from 'react-native-android-widget';

import { joinSpoken } from '../../helpers/format';
import { fontFamilies, radii, spacing, type FontWeightName } from '../../theme';
import { surfaceColors } from '../../theme/surfaceColors';

export const FRAME_VERTICAL_PADDING = spacing.sm;

export function buildLinkProps(
  url: string,
  accessibilityLabel: string
): FlexWidgetProps {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: url },
    accessibilityLabel,
  };
}

interface LayoutFrameProps {
  url: string;
  label: string;
  children: ReactNode;
}

export function LayoutFrame({
  url,
  label,
  children,
}: LayoutFrameProps): ReactElement {
  return (
    <FlexWidget
      {...buildLinkProps(url, label)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        paddingHorizontal: spacing.lg,
        paddingVertical: FRAME_VERTICAL_PADDING,
        borderRadius: radii.sheet,
        backgroundColor: surfaceColors.page,
      }}
    >
      {children}
    </FlexWidget>
  );
}

interface LayoutTextProps {
  text: string;
  size: number;
  weight?: FontWeightName;
  color?: ColorProp;
  maxLines?: number;
}

/** Ignores the system text size, because the widget's height is fixed. */
export function LayoutText({
  text,
  size,
  weight = 'medium',
  color = surfaceColors.text,
  maxLines = 1,
}: LayoutTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize: size, fontFamily: fontFamilies[weight], color }}
    />
  );
}

export function NoticeLayout({
  notice,
}: {
  notice: WidgetNotice;
}): ReactElement {
  return (
    <LayoutFrame
      url={notice.url}
      label={joinSpoken(notice.title, notice.message)}
    >
      <LayoutText text={notice.title} size={14} weight="bold" maxLines={2} />
      <LayoutText
        text={notice.message}
        size={13}
        color={surfaceColors.secondary}
        maxLines={3}
      />
    </LayoutFrame>
  );
}
