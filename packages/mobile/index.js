// The release entry: the app with the device's adapters and no stand-ins.

import { App } from './App';
import { devicePorts } from './src/device';
import { apiUrl } from './src/device/buildSettings';
import { registerApp } from './src/device/registerApp';

function ReleaseApp() {
  return <App ports={devicePorts} apiUrl={apiUrl} />;
}

registerApp(ReleaseApp, devicePorts);
