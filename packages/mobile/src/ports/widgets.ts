// The home-screen widgets.

import type {
  WidgetContents,
  WidgetName,
  WidgetTimeline,
} from '@wayover/shared';

export interface Widgets {
  /** Replaces the widget's timeline. Its instants are by the device's clock. */
  publishTimeline<Name extends WidgetName>(
    name: Name,
    timeline: WidgetTimeline<WidgetContents[Name]>
  ): Promise<void>;
}
