// The entry that a widget shows now, or would show with a plan.

import type { WidgetContents, WidgetEntry, WidgetName } from '@wayover/shared';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { subscribeToWidgetSources } from '../../services/widgets';
import { widgetDefinitions } from '../../services/widgetSources';

export function useWidgetEntry<Name extends WidgetName>(
  name: Name
): WidgetEntry<WidgetContents[Name]> {
  const services = useServices();
  const buildEntry = useCallback(
    () => widgetDefinitions[name].buildTimeline(services)[0]!,
    [name, services]
  );
  const [entry, setEntry] = useState(buildEntry);

  useEffect(
    () =>
      subscribeToWidgetSources(services, name, () => setEntry(buildEntry())),
    [buildEntry, name, services]
  );
  return entry;
}
