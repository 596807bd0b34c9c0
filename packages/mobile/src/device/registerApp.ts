// Registers an entry's root component and the handlers that run outside React.

import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import type { AppPorts } from '../ports';
import { getAppServices } from '../services/appServices';
import { pollUntilFollowEnds } from '../services/follow/followPolling';
import { apiUrl } from './buildSettings';
import { registerFollowService } from './lockScreen/ongoingNotification';
import { registerNotificationHandlers } from './notifications';
import { registerWidgetTask } from './widgets/androidWidgets';

export function registerApp(
  RootComponent: ComponentType,
  ports: AppPorts
): void {
  registerNotificationHandlers();
  registerFollowService(() =>
    getAppServices(ports, apiUrl).then(pollUntilFollowEnds)
  );
  registerWidgetTask(() => getAppServices(ports, apiUrl));
  AppRegistry.registerComponent(appName, () => RootComponent);
}
