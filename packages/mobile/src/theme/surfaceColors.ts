// The colours of the follow card and the widgets, which are dark in both schemes.
// ios/WayoverWidgets/Theme.swift holds the same values.

import type { WaitTone } from '@wayover/shared';

import { heroColors, waitColors } from './colors';

type HexColor = `#${string}`;

const { page, fill, divider, text, secondary, accent, error, fieldBorder } =
  heroColors.light;
const colors = {
  page,
  fill,
  divider,
  text,
  secondary,
  accent,
  error,
  fieldBorder,
};

export const surfaceColors = colors as Record<keyof typeof colors, HexColor>;

export const toneColors: Record<
  WaitTone,
  { fill: HexColor; text: HexColor; rim?: HexColor }
> = {
  ...waitColors,
  stale: {
    fill: surfaceColors.page,
    text: surfaceColors.secondary,
    rim: surfaceColors.fieldBorder,
  },
};
