// Locks a widget's timeline from the instant at which the plan ends.

import {
  buildAppUrl,
  endTimelineWithNotice,
  isEntitlementActive,
  type Entitlement,
  type WidgetTimeline,
} from '@wayover/shared';

import { translate } from '../../i18n';

/** Without an active plan, the result holds none of `timeline`'s content. */
export function applyPlanLock<Content>(
  timeline: WidgetTimeline<Content>,
  widgetTitle: string,
  entitlement: Entitlement,
  now: Date
): WidgetTimeline<Content> {
  const locksAtMs = isEntitlementActive(entitlement, now)
    ? Date.parse(entitlement.expiresAt!)
    : 0;
  return endTimelineWithNotice(timeline, locksAtMs, {
    kind: 'locked',
    title: widgetTitle,
    message: translate(
      entitlement.plan === 'none' ? 'widgets.locked' : 'widgets.lapsed'
    ),
    url: buildAppUrl('/plans'),
  });
}
