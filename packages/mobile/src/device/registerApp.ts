// Registers an entry's root component and the handlers that run outside React.

import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { registerNotificationHandlers } from './notifications';

export function registerApp(RootComponent: ComponentType): void {
  registerNotificationHandlers();
  AppRegistry.registerComponent(appName, () => RootComponent);
}
