import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { createDeviceServices } from '@/services/deviceServices';
import { createDeviceShareClient } from '@/services/sharing/deviceShareClient';
import { App } from '../App';
import { createBrowserServices } from './browser/browserServices';
import { installFontScale } from './browser/fontScale';
import { removePressDelay } from './browser/pressDelay';
import { getDeviceRelayUrl } from './relayAddress';
import { addSampleDatabase } from './sample/sampleDatabase';

const deviceServices = addSampleDatabase(
  createDeviceServices(),
  Number(process.env.EXPO_PUBLIC_SAMPLE_SCOUT_COUNT ?? 0),
);
const services =
  Platform.OS === 'web'
    ? createBrowserServices(deviceServices)
    : { ...deviceServices, shareClient: createDeviceShareClient(getDeviceRelayUrl()) };

if (Platform.OS === 'web') {
  // A phone detaches the tabs that are not selected. By default a browser paints all five.
  enableScreens();
  installFontScale();
  removePressDelay();
}

registerRootComponent(() => createElement(App, { services }));
