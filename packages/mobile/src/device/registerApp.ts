// Registers an entry's root component and the handlers that run outside React.

import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { loadAppServices } from '../services/appServices';
import { devicePorts } from '.';
import { apiUrl } from './buildSettings';
import { registerNotificationHandlers } from './notifications';
import { registerWidgetTask } from './widgets/androidWidgets';

export function registerApp(RootComponent: ComponentType): void {
  registerNotificationHandlers();
  registerWidgetTask(() => loadAppServices(devicePorts, apiUrl));
  AppRegistry.registerComponent(appName, () => RootComponent);
}
