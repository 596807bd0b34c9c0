// Operations on a widget's timeline: the entries that are written ahead of time.

import type {
  WidgetEntry,
  WidgetNotice,
  WidgetTimeline,
} from '../../contracts';

export function selectWidgetEntry<Content>(
  timeline: WidgetTimeline<Content>,
  timeMs: number
): WidgetEntry<Content> {
  return timeline.filter(entry => entry.startsAtMs <= timeMs).at(-1)!;
}

/** Replaces every entry from `startsAtMs` onwards with `notice`. */
export function endTimelineWithNotice<Content>(
  timeline: WidgetTimeline<Content>,
  startsAtMs: number,
  notice: WidgetNotice
): WidgetTimeline<Content> {
  return [
    ...timeline.filter(entry => entry.startsAtMs < startsAtMs),
    { startsAtMs, content: null, notice },
  ];
}

export function buildNoticeTimeline(
  notice: WidgetNotice
): WidgetTimeline<never> {
  return [{ startsAtMs: 0, content: null, notice }];
}

/** Adds `shiftMs` to the start of every entry but the first. */
export function shiftTimeline<Content>(
  timeline: WidgetTimeline<Content>,
  shiftMs: number
): WidgetTimeline<Content> {
  return timeline.map((entry, index) =>
    index === 0 ? entry : { ...entry, startsAtMs: entry.startsAtMs + shiftMs }
  );
}
