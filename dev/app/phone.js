import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createPhoneAdapters } from '../../src/adapters/phoneAdapters.js';
import { createEmulatorClients } from '../firebaseClients.js';
import { accountPickerSignIn } from './accountPickerSignIn.js';

// The emulators run on the computer that serves this bundle.
const [host] = Constants.expoConfig.hostUri.split(':');

export const firebase = createEmulatorClients({
  host,
  persistence: getReactNativePersistence(AsyncStorage),
});

export const adapters = { ...createPhoneAdapters(firebase), socialSignIn: accountPickerSignIn };
