// The data that the lock screen and the widgets draw. All text is final. The
// Swift structs in ios/Shared mirror these schemas field by field.

import { z } from 'zod';

export const WIDGET_NAMES = ['FavouritesWidget', 'SchengenWidget'] as const;

/** A wait level, or `stale` for a figure that may be out of date. */
export const waitToneSchema = z.enum([
  'short',
  'medium',
  'long',
  'none',
  'stale',
]);

export const waitPartSchema = z.object({
  text: z.string(),
  isFigure: z.boolean(),
});

export const waitCardSchema = z.object({
  crossingName: z.string(),
  directionText: z.string(),
  waitText: z.string(),
  /** `waitText` in pieces, so that units can be drawn smaller than figures. */
  waitParts: z.array(waitPartSchema),
  /** Null without a figure. */
  levelText: z.string().nullable(),
  timeText: z.string(),
  /** The direction and the time, short enough for one line of a row. */
  summaryText: z.string(),
  spokenText: z.string(),
  tone: waitToneSchema,
  url: z.string(),
});

/** The Live Activity's content state. */
export const followContentSchema = z.object({
  currentCard: waitCardSchema,
  /** Replaces `currentCard` at the stale date. */
  staleCard: waitCardSchema,
});

export const noticeKindSchema = z.enum([
  'locked',
  'empty',
  'outdated',
  'exempt',
]);

/** Fills a widget that has no content to show. */
export const widgetNoticeSchema = z.object({
  kind: noticeKindSchema,
  title: z.string(),
  message: z.string(),
  url: z.string(),
});

export const favouritesContentSchema = z.object({
  /** Never empty. A widget draws as many as fit. */
  cards: z.array(waitCardSchema),
});

export const schengenContentSchema = z.object({
  title: z.string(),
  figureText: z.string(),
  unitText: z.string(),
  /** From 0 to 1. */
  usedFraction: z.number(),
  isOverLimit: z.boolean(),
  outlookText: z.string(),
  disclaimerText: z.string(),
  spokenText: z.string(),
  url: z.string(),
});

export type WidgetName = (typeof WIDGET_NAMES)[number];
export type WaitTone = z.infer<typeof waitToneSchema>;
export type WaitCard = z.infer<typeof waitCardSchema>;
export type FollowContent = z.infer<typeof followContentSchema>;
export type WidgetNotice = z.infer<typeof widgetNoticeSchema>;
export type FavouritesContent = z.infer<typeof favouritesContentSchema>;
export type SchengenContent = z.infer<typeof schengenContentSchema>;

export type WidgetEntry<Content> = {
  startsAtMs: number;
  /** Set if `startsAtMs` is a local time, which iOS keeps when the phone leaves this zone. */
  timeZone?: string;
} & (
  { content: Content; notice: null } | { content: null; notice: WidgetNotice }
);

/** In ascending order of `startsAtMs`. The first entry starts at 0. */
export type WidgetTimeline<Content> = WidgetEntry<Content>[];

export interface WidgetContents {
  FavouritesWidget: FavouritesContent;
  SchengenWidget: SchengenContent;
}
