// The entry of debug builds: the device's adapters, plus the stand-ins that the
// development server needs.

import notifee, { AuthorizationStatus } from '@notifee/react-native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { App } from '../../packages/mobile/App';
import { devicePorts } from '../../packages/mobile/src/device';
import { apiUrl } from '../../packages/mobile/src/device/buildSettings';
import { registerApp } from '../../packages/mobile/src/device/registerApp';
import { fontFamilies, schemeColors } from '../../packages/mobile/src/theme';
import { addDevPorts } from '../stand-ins/app';

async function promptForNotifications(): Promise<boolean> {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

const ports = addDevPorts(devicePorts, apiUrl, promptForNotifications);

function DevelopmentApp(): ReactElement {
  return (
    <>
      <App ports={ports} apiUrl={apiUrl} />
      <View style={styles.notice}>
        <Text style={styles.noticeText}>
          Development build. Waits may be samples.
        </Text>
      </View>
    </>
  );
}

registerApp(DevelopmentApp, ports);

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  noticeText: {
    color: schemeColors.light.fieldBorder,
    fontFamily: fontFamilies.medium,
    fontSize: 9,
  },
});
