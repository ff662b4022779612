import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openSettings, openURL } from 'expo-linking';
import { createMemoryNotifications } from '../../dev/app/memoryNotifications.js';
import { seedTrip, seedUser } from '../../dev/seedDocuments.js';
import { readLatestCode } from '../../dev/sentMail.js';
import { DEFAULT_NOTIFICATIONS } from '../../functions/domain/userSchema.js';
import { admin } from '../support/emulators.js';
import { waitUntil } from '../support/waitUntil.js';
import { listStoredKeys, seedGroupTrip, startSecondClient } from './support/groupTrip.js';
import { fillField, pressButton, renderApp } from './support/renderApp.js';

const readProfile = async ({ id }) => (await admin.firestore.doc(`users/${id}`).get()).data();
const hasAccount = async ({ id }) => (await admin.auth.getUsers([{ uid: id }])).users.length > 0;

async function renderSettings(user, adapters) {
  const app = await renderApp({ user, ...adapters });
  await screen.findByText('Paste an invite');
  await pressButton('Settings');
  return app;
}

function createSocialSignIn(revokeAccess) {
  return { listProviders: async () => [], signOut: async () => {}, revokeAccess };
}

describe('the profile', () => {
  test('a new name reaches the other member', async () => {
    const { ana, ben, trip } = await seedGroupTrip();
    const member = await startSecondClient(ben, trip);
    await renderSettings(ana);

    await pressButton(/^Edit name/);
    await fillField('Your name', 'Ana Nova');
    await pressButton('Save');

    expect(await screen.findByText('Ana Nova')).toBeOnTheScreen();
    await waitUntil(() => member.getView(trip.id).members[0].displayName === 'Ana Nova');
  });

  test('the chosen nationality is saved', async () => {
    const user = await seedUser(admin);
    await renderSettings(user);

    await pressButton(/^Nationality/);
    await fillField('Search countries', 'portugal');
    await pressButton(/Portugal/);

    expect(await waitUntil(async () => (await readProfile(user)).nationality)).toBe('PT');
  });
});

describe('notifications', () => {
  test('a toggle changes only its own setting', async () => {
    const user = await seedUser(admin);
    await renderSettings(user);

    await pressButton('Gate changes', 'switch');
    await waitUntil(async () => !(await readProfile(user)).notifications.gateChanges);

    expect((await readProfile(user)).notifications).toEqual({
      ...DEFAULT_NOTIFICATIONS,
      gateChanges: false,
    });
  });

  test('the prompt asks for permission and then goes away', async () => {
    const { notifications } = await renderSettings(await seedUser(admin));

    await pressButton(/Turn on/);
    await waitUntil(() => !screen.queryByText(/Turn on/));

    expect(await notifications.getPermission()).toBe('granted');
  });

  test('once permission is denied, the prompt leads to the system settings', async () => {
    const notifications = createMemoryNotifications({ permission: 'denied' });
    await renderSettings(await seedUser(admin), { notifications });

    await pressButton(/Open settings/);

    expect(openSettings).toHaveBeenCalled();
  });
});

describe('forwarding addresses', () => {
  test('an Apple relay user is prompted to add one, and verifies it by code', async () => {
    const user = await seedUser(admin, { email: `${randomUUID()}@privaterelay.appleid.com` });
    const address = `work-${randomUUID()}@example.com`;
    await renderSettings(user);

    await pressButton(/Apple hides your real address/);
    await fillField('Email', address.toUpperCase());
    await pressButton('Email me a code');
    await screen.findByText('Check your email');
    await fillField('Six-digit code', await readLatestCode(admin, address));

    expect(await screen.findByRole('button', { name: `Remove ${address}` })).toBeOnTheScreen();
    expect(screen.queryByText('Apple hides your real address')).toBeNull();
  });

  test('the sign-in address is refused as already usable', async () => {
    const user = await seedUser(admin);
    await renderSettings(user);

    await pressButton('Add an address');
    await fillField('Email', user.email);
    await pressButton('Email me a code');

    expect(await screen.findByText(/You can already forward/)).toBeOnTheScreen();
  });

  test('an address is removed after confirming', async () => {
    const user = await seedUser(admin, { senderAddresses: ['ana@work.example.com'] });
    await renderSettings(user);

    await pressButton('Remove ana@work.example.com');
    await pressButton('Remove address');
    await screen.findByText('Address removed');

    expect((await readProfile(user)).senderAddresses).toEqual([]);
  });
});

test('a data credit shows its attribution and opens its license', async () => {
  await renderSettings(await seedUser(admin));

  await pressButton('Data credits');
  await pressButton(/© OpenStreetMap contributors/, 'link');

  expect(openURL).toHaveBeenLastCalledWith('https://opendatacommons.org/licenses/odbl/1-0/');
});

describe('signing out', () => {
  async function renderWithUnsentEdit() {
    const user = await seedUser(admin);
    const { device } = await renderSettings(user);
    device.setConnected(false);
    await pressButton('Delays', 'switch');
    await screen.findByRole('switch', { name: 'Delays', checked: false });
    return { user, device };
  }

  test('with everything synced, it asks nothing and erases the cache', async () => {
    const { ana, trip } = await seedGroupTrip();
    const { device } = await renderSettings(ana);
    await waitUntil(() => listStoredKeys(device, trip.id).length > 0);

    await pressButton('Sign out');
    await screen.findByText('Email me a code');

    expect(listStoredKeys(device, ana.id)).toEqual([]);
  });

  test('with an unsent edit it asks first, and staying keeps the edit', async () => {
    const { user, device } = await renderWithUnsentEdit();

    await pressButton('Sign out');
    expect(await screen.findByText(/1 unsent change will be lost/)).toBeOnTheScreen();
    await pressButton('Stay signed in');
    device.setConnected(true);

    await waitUntil(async () => !(await readProfile(user)).notifications.delays);
  });

  test('with an unsent edit, confirming signs out and discards it', async () => {
    const { user, device } = await renderWithUnsentEdit();

    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await screen.findByText('Email me a code');

    expect(listStoredKeys(device, user.id)).toEqual([]);
  });
});

describe('deleting the account', () => {
  test('it names the trips and people affected, then removes them and signs out', async () => {
    const { ana, ben, trip } = await seedGroupTrip();
    const bensTrip = await seedTrip(admin, { name: 'Oslo', organizer: ben, members: [ana] });
    const member = await startSecondClient(ben, trip);
    const socialSignIn = createSocialSignIn(async () => true);
    const { device } = await renderSettings(ana, { socialSignIn });
    await waitUntil(() => [trip, bensTrip].every(({ id }) => listStoredKeys(device, id).length));

    await pressButton('Delete account');
    expect(await screen.findByText(/Lisbon \(1 other person\).*You leave.*Oslo/)).toBeOnTheScreen();
    await pressButton('Delete my account');
    await screen.findByText('Your account was deleted.');

    expect(screen.getByText('Email me a code')).toBeOnTheScreen();
    expect(screen.queryByText('Your session has ended')).toBeNull();
    expect(await hasAccount(ana)).toBe(false);
    expect(listStoredKeys(device, ana.id)).toEqual([]);
    await waitUntil(() => !member.getView(trip.id));
    await waitUntil(() => member.getView(bensTrip.id).members.length === 1);
  });

  test('cancelling Apple’s prompt keeps the account', async () => {
    const user = await seedUser(admin);
    const revokeAccess = jest.fn(async () => false);
    await renderSettings(user, { socialSignIn: createSocialSignIn(revokeAccess) });

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await waitUntil(() => revokeAccess.mock.calls.length > 0);
    await screen.findByRole('button', { name: 'Delete account', disabled: false });

    expect(await hasAccount(user)).toBe(true);
  });

  test('a failed revocation still deletes the account, and says how to unlink Apple', async () => {
    const user = await seedUser(admin);
    const socialSignIn = createSocialSignIn(() => Promise.reject(new Error('status 400')));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderSettings(user, { socialSignIn });

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByText(/To unlink Apple too/)).toBeOnTheScreen();
    expect(await hasAccount(user)).toBe(false);
  });
});
