import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { App } from '../../../App.js';
import { createMemoryNotifications } from '../../../dev/app/memoryNotifications.js';
import { LINK_BASE_URL, MAIL_DOMAIN } from '../../../dev/config.js';
import { connectClient } from '../../support/emulators.js';
import { createFakeDevice } from '../../support/fakeDevice.js';
import { waitUntil } from '../../support/waitUntil.js';

function FakeDateTimePicker({ isOpen, onConfirm }) {
  return isOpen && <TextInput aria-label="Picker value" onChangeText={onConfirm} />;
}

/**
 * Renders the whole app against the emulators, signed in as `user` if given. Other options replace
 * adapters. Returns the adapters, and `restartApp`, which keeps only what is on the device.
 */
export async function renderApp({ user, ...adapterOverrides } = {}) {
  const firebase = await connectClient(user);
  const adapters = {
    device: createFakeDevice(),
    DateTimePicker: FakeDateTimePicker,
    notifications: createMemoryNotifications(),
    printer: {},
    shareSheet: {},
    socialSignIn: { listProviders: async () => [], signOut: async () => {} },
    ...adapterOverrides,
  };
  const mountApp = () =>
    render(
      <App
        firebase={firebase}
        adapters={adapters}
        config={{ mailDomain: MAIL_DOMAIN, linkBaseUrl: LINK_BASE_URL }}
      />,
    );
  mountApp();
  return {
    ...adapters,
    firebase,
    restartApp() {
      screen.unmount();
      mountApp();
    },
  };
}

/** Presses the topmost enabled control with this accessible name, once there is one. */
export async function pressButton(name, role = 'button') {
  const buttons = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(buttons.at(-1));
}

export async function pressTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function fillField(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}:`));
  await fillField('Picker value', value);
}

export function waitForTextToDisappear(text) {
  return waitUntil(() => !screen.queryByText(text));
}
