import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { device } from './device.js';
import { NativeDateTimePicker } from './NativeDateTimePicker.js';
import { createNotifications } from './notifications.js';
import { createPrinter } from './printer.js';
import { shareSheet } from './shareSheet.js';

/** Call it while the entry module loads: a background task must be defined before React starts. */
export function createPhoneAdapters(firebase) {
  return {
    device,
    DateTimePicker: NativeDateTimePicker,
    notifications: createNotifications({ firebase, device }),
    printer: createPrinter(shareSheet),
    requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,
    shareSheet,
  };
}
