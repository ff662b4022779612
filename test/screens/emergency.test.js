import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import * as Location from 'expo-location';
import { seedTrip, seedUser } from '../../dev/seedDocuments.js';
import { admin } from '../support/emulators.js';
import { fillField, pressButton, pressTab, renderApp } from './support/renderApp.js';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));

const LISBON = { coords: { latitude: 38.7223, longitude: -9.1393 } };
const TOKYO = { coords: { latitude: 35.68, longitude: 139.69 } };

beforeEach(() => {
  jest.clearAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(LISBON);
});

async function renderTrips(profile) {
  const user = await seedUser(admin, profile);
  const app = await renderApp({ user });
  await screen.findByText('No trips yet');
  return { ...app, user };
}

async function chooseCountry(query, name = query) {
  await fillField('Search countries', query);
  await pressButton(name);
}

const findCallButton = (name) => screen.findByRole('button', { name: `Call ${name}` });

test('acceptance check 11: Emergency offline', async () => {
  const { device, restartApp } = await renderTrips();
  await pressButton('Emergency');
  await screen.findByText('From your location');

  device.setConnected(false);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));
  restartApp();
  await pressButton('Emergency');

  expect(await screen.findByText('Last viewed')).toBeOnTheScreen();
  expect(screen.getByText('Portugal')).toBeOnTheScreen();
  expect(await findCallButton('general emergency, 1 1 2')).toBeOnTheScreen();
});

test('acceptance check 12: Location denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await renderTrips();

  await pressButton('Emergency');
  await chooseCountry('UK', 'United Kingdom');

  expect(await findCallButton('police, 9 9 9')).toBeOnTheScreen();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the very first opening works offline, embassies included', async () => {
  const { device } = await renderTrips({ nationality: 'US' });
  device.setConnected(false);

  await pressButton('Emergency');

  expect(await findCallButton('ambulance, 1 1 2')).toBeOnTheScreen();
  expect(screen.getByText('U.S. Embassy Lisbon')).toBeOnTheScreen();
});

test('a trip asks for location only when its Emergency tab opens, and stores no position', async () => {
  const user = await seedUser(admin);
  await seedTrip(admin, { organizer: user, name: 'Spring break' });
  const { device } = await renderApp({ user });
  await pressButton(/Spring break/);
  await screen.findByLabelText('Wishlist');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await pressTab('Emergency');
  await screen.findByText('From your location');

  const entries = [...device.storage.valuesByKey].map((entry) => entry.join('='));
  expect(entries.filter((entry) => entry.includes('38.72'))).toEqual([]);
  expect(entries.filter((entry) => entry.includes(user.id) && entry.includes('"PT"'))).toEqual([]);
});

test('Japan shows no general number, and a service dials on tap', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(TOKYO);
  await renderTrips();

  await pressButton('Emergency');
  await pressButton('Call ambulance, 1 1 9');

  expect(openURL).toHaveBeenCalledWith('tel:119');
  expect(screen.queryByText('General emergency')).toBeNull();
});

test('a country without data says so and offers no number', async () => {
  await renderTrips();
  await pressButton('Emergency');

  await pressButton(/Change country/);
  await chooseCountry('Libya');

  expect(await screen.findByText('No verified emergency number')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('a position in no country gives the picker', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -30, longitude: -25 } });
  await renderTrips();

  await pressButton('Emergency');

  expect(await screen.findByLabelText('Search countries')).toBeOnTheScreen();
});

test('a slow location gives the picker, and a late position does not undo the choice', async () => {
  let resolvePosition;
  const position = new Promise((resolve) => {
    resolvePosition = resolve;
  });
  Location.getCurrentPositionAsync.mockReturnValue(position);
  await renderTrips();
  await pressButton('Emergency');

  await chooseCountry('Japan');
  resolvePosition(LISBON);
  await new Promise(setImmediate);

  expect(await screen.findByRole('button', { name: /^Japan, Chosen by you/ })).toBeOnTheScreen();
});

test('a user with no nationality adds one, then calls the embassy and gets directions', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(TOKYO);
  const { user } = await renderTrips();
  await pressButton('Emergency');

  await pressButton(/Add your nationality/);
  await chooseCountry('USA', 'United States');
  await pressButton('Call U.S. Embassy Tokyo');
  await pressButton('Directions to U.S. Embassy Tokyo');

  expect(openURL.mock.calls).toEqual([['tel:+81332245000'], [expect.stringContaining('Akasaka')]]);
  await waitFor(async () =>
    expect((await admin.firestore.doc(`users/${user.id}`).get()).get('nationality')).toBe('US'),
  );
});

test('a published correction replaces the bundled numbers until it is withdrawn', async () => {
  const correction = admin.firestore.doc('emergencyInfo/AX');
  await correction.set({
    countryIso2: 'AX',
    police: '071',
    verifiedAt: '2099-01-01',
    isVerified: true,
    sources: ['Example ministry'],
  });
  await renderTrips();
  await pressButton('Emergency');
  await pressButton(/Change country/);
  await chooseCountry('Åland Islands');

  await findCallButton('police, 0 7 1').finally(() => correction.delete());

  expect(await findCallButton('police, 1 1 2')).toBeOnTheScreen();
  expect(screen.getByText(/^Not verified/)).toBeOnTheScreen();
});
