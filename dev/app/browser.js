import { browserLocalPersistence } from 'firebase/auth';
import { device } from '../../src/adapters/device.js';
import { createEmulatorClients } from '../firebaseClients.js';
import { accountPickerSignIn } from './accountPickerSignIn.js';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.js';
import { createMemoryNotifications } from './memoryNotifications.js';
import { browserPrinter, browserShareSheet } from './browserSharing.js';

export const firebase = createEmulatorClients({
  host: window.location.hostname,
  persistence: browserLocalPersistence,
});

export const adapters = {
  device,
  DateTimePicker: BrowserDateTimePicker,
  notifications: createMemoryNotifications(),
  printer: browserPrinter,
  requestCameraAccess: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  shareSheet: browserShareSheet,
  socialSignIn: accountPickerSignIn,
};
