// The Widgets port on iOS. The module stores each timeline in the App Group.

import type { Widgets } from '../../ports/widgets';
import { getIosSurfaces } from '../iosSurfaces';

export const iosWidgets: Widgets = {
  publishTimeline: (name, timeline) =>
    getIosSurfaces().publishTimeline(name, JSON.stringify(timeline)),
};
