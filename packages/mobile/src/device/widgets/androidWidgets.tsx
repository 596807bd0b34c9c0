// The Widgets port on Android, and the headless task that redraws the widgets
// while the app is closed. Android has no timelines, so each draws the entry due now.

import {
  selectWidgetEntry,
  type WidgetContents,
  type WidgetName,
  type WidgetTimeline,
} from '@wayover/shared';
import type { ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import type { Widgets } from '../../ports/widgets';
import type { AppServices } from '../../services/appServices';
import {
  buildDeviceTimeline,
  prefetchWidgetData,
} from '../../services/widgets';
import { FavouritesLayout } from './FavouritesLayout';
import { NoticeLayout } from './layoutParts';
import { SchengenLayout } from './SchengenLayout';

const contentRenderers: {
  [Name in WidgetName]: (
    content: WidgetContents[Name],
    info: WidgetInfo
  ) => ReactElement;
} = {
  FavouritesWidget: (content, { height }) => (
    <FavouritesLayout content={content} height={height} />
  ),
  SchengenWidget: (content, { height }) => (
    <SchengenLayout content={content} height={height} />
  ),
};

function renderCurrentEntry<Name extends WidgetName>(
  name: Name,
  timeline: WidgetTimeline<WidgetContents[Name]>,
  info: WidgetInfo
): ReactElement {
  const entry = selectWidgetEntry(timeline, Date.now());
  return entry.notice ? (
    <NoticeLayout notice={entry.notice} />
  ) : (
    contentRenderers[name](entry.content, info)
  );
}

export const androidWidgets: Widgets = {
  publishTimeline: (name, timeline) =>
    requestWidgetUpdate({
      widgetName: name,
      renderWidget: info => renderCurrentEntry(name, timeline, info),
    }),
};

/** Call once from the entry, outside React. iOS never runs the task. */
export function registerWidgetTask(
  loadServices: () => Promise<AppServices>
): void {
  registerWidgetTaskHandler(
    async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === 'WIDGET_DELETED') return;
      const name = widgetInfo.widgetName as WidgetName;
      const services = await loadServices();
      const drawWidget = (): void =>
        renderWidget(
          renderCurrentEntry(
            name,
            buildDeviceTimeline(services, name),
            widgetInfo
          )
        );

      // Stored data comes first, since a request can take 15 s and then fail.
      drawWidget();
      if (widgetAction === 'WIDGET_RESIZED') return;
      await prefetchWidgetData(services, name);
      drawWidget();
    }
  );
}
