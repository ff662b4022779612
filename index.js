import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { createFirebaseClients } from './src/adapters/firebaseClients.js';
import { createPhoneAdapters } from './src/adapters/phoneAdapters.js';
import { createNativeSocialSignIn } from './src/adapters/socialSignIn.js';
import { settings } from './src/config/settings.js';

const firebase = createFirebaseClients(settings.firebase);
const adapters = {
  ...createPhoneAdapters(firebase),
  socialSignIn: createNativeSocialSignIn(settings.google),
};

registerRootComponent(() => <App firebase={firebase} adapters={adapters} config={settings.app} />);
