// The timeline of the Schengen widget: one balance per local day.

import {
  addCalendarDays,
  buildAppUrl,
  buildNoticeTimeline,
  endTimelineWithNotice,
  getDateInZone,
  getDayStartMs,
  getSchengenStatus,
  SCHENGEN_LIMIT_DAYS,
  type Profile,
  type SchengenContent,
  type SchengenStatus,
  type StayDates,
  type WidgetNotice,
  type WidgetTimeline,
} from '@wayover/shared';

import { translate } from '../../i18n';
import { formatDate, joinSpoken } from '../format';

/** After this many days without the app, the stays are presumed incomplete. */
const SCHENGEN_TIMELINE_DAYS = 60;

const SCHENGEN_URL = buildAppUrl('/schengen');

export interface SchengenSource {
  passportType: Profile['passportType'];
  /** Null until the account's stays have been fetched. */
  stays: StayDates[] | null;
  timeZone: string;
}

function buildNotice(kind: 'empty' | 'exempt' | 'outdated'): WidgetNotice {
  return {
    kind,
    title: translate(`widgets.schengen.${kind}Title`),
    message: translate(`widgets.schengen.${kind}Message`),
    url: SCHENGEN_URL,
  };
}

function describeOutlook({
  daysOverLimit,
  lastLegalDay,
  lastSafeDay,
  nextFreeDay,
}: SchengenStatus): string {
  if (lastLegalDay && daysOverLimit > 0)
    return translate('widgets.schengen.lastLegalDay', {
      date: formatDate(lastLegalDay),
    });
  if (lastLegalDay)
    return translate('widgets.schengen.leaveBy', {
      date: formatDate(lastSafeDay ?? lastLegalDay),
    });
  return nextFreeDay
    ? translate('widgets.schengen.nextFreeDay', {
        date: formatDate(nextFreeDay),
      })
    : translate('schengen.balance.noDaysUsed');
}

function buildContent(status: SchengenStatus): SchengenContent {
  const isOverLimit = status.daysOverLimit > 0;
  const count = isOverLimit ? status.daysOverLimit : status.left;
  const title = translate('schengen.title');
  const unitText = translate(
    isOverLimit ? 'widgets.schengen.overUnit' : 'schengen.balance.leftUnit',
    { count }
  );
  const outlookText = describeOutlook(status);
  return {
    title,
    figureText: String(count),
    unitText,
    usedFraction: Math.min(1, status.used / SCHENGEN_LIMIT_DAYS),
    isOverLimit,
    outlookText,
    disclaimerText: translate('widgets.schengen.disclaimer'),
    spokenText: joinSpoken(
      title,
      `${count} ${unitText}`,
      outlookText,
      translate('schengen.disclaimer')
    ),
    url: SCHENGEN_URL,
  };
}

export function buildSchengenTimeline(
  { passportType, stays, timeZone }: SchengenSource,
  now: Date
): WidgetTimeline<SchengenContent> {
  if (passportType === 'schengen')
    return buildNoticeTimeline(buildNotice('exempt'));
  if (!stays) return buildNoticeTimeline(buildNotice('outdated'));
  if (stays.length === 0) return buildNoticeTimeline(buildNotice('empty'));

  const today = getDateInZone(now, timeZone);
  const getDate = (dayIndex: number): string =>
    addCalendarDays(today, dayIndex);
  const getMidnightMs = (dayIndex: number): number =>
    getDayStartMs(getDate(dayIndex), timeZone);

  const timeline = Array.from(
    { length: SCHENGEN_TIMELINE_DAYS },
    (_value, dayIndex) => ({
      startsAtMs: dayIndex === 0 ? 0 : getMidnightMs(dayIndex),
      timeZone,
      // Each date is passed as today, so that an open stay keeps counting.
      content: buildContent(getSchengenStatus(stays, getDate(dayIndex))),
      notice: null,
    })
  );
  return endTimelineWithNotice(
    timeline,
    getMidnightMs(SCHENGEN_TIMELINE_DAYS),
    buildNotice('outdated')
  );
}
