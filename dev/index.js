// The app's development entry: the emulators in place of Firebase, and stand-ins where needed.
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App.js';
import { AccountPicker } from './app/accountPickerSignIn.js';
import { LINK_BASE_URL, MAIL_DOMAIN } from './config.js';

// Required conditionally, because each side imports modules that fail to load on the other.
const { firebase, adapters } =
  Platform.OS === 'web' ? require('./app/browser.js') : require('./app/phone.js');

const config = { mailDomain: MAIL_DOMAIN, linkBaseUrl: LINK_BASE_URL };

registerRootComponent(() => (
  <>
    <App firebase={firebase} adapters={adapters} config={config} />
    <AccountPicker />
  </>
));
