import { DrizzleQueryError } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Appearance, BackHandler, Linking } from 'react-native';
import { openExpoConnection } from '@/database/expoConnection';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFiles } from './files';
import { deviceMail } from './mail';
import { devicePrinter } from './printer';
import type { Services } from './services';
import { createReleaseShareClient } from './sharing/deviceShareClient';

const DATABASE_NAME = 'trailmark.db';

export function createDeviceServices(): Services {
  return {
    openDatabase: () => openExpoConnection(DATABASE_NAME),
    getNow: () => new Date(),
    createId: randomUUID,
    // The message of a DrizzleQueryError contains the query parameters, which are scouts' records.
    logError: (error) => console.error(error instanceof DrizzleQueryError ? error.cause : error),
    playConfirmHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
    setNativeTheme: (preference) =>
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
    interceptBackButton(onPress) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    },
    openUrl: (url) => Linking.openURL(url),
    DatePicker: DeviceDatePicker,
    files: deviceFiles,
    mail: deviceMail,
    printer: devicePrinter,
    shareClient: createReleaseShareClient(process.env.EXPO_PUBLIC_API_URL),
  };
}
