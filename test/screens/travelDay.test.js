import { screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { seedDemoData } from '../../dev/demoData.js';
import { admin } from '../support/emulators.js';
import { waitUntil } from '../support/waitUntil.js';
import { pressButton, renderApp } from './support/renderApp.js';

jest.mock('expo-keep-awake');
jest.mock('expo-brightness', () => ({
  isAvailableAsync: async () => true,
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(async () => {}),
}));

let demo;

beforeAll(async () => {
  demo = await seedDemoData(admin, { isIsolated: true });
});

/** Syncs the demo trips, then restarts the app with the network off. */
async function restartOffline(user, adapters) {
  const { device, restartApp } = await renderApp({ user, ...adapters });
  const key = `fellowfare/users/${user.id}/trips/${demo.trips.lisbon.id}`;
  await waitUntil(async () => {
    const record = JSON.parse(await device.storage.getItem(key))?.value;
    return record?.bookings && record.members;
  });
  device.setConnected(false);
  restartApp();
  await pressButton(/Lisbon/);
}

test('restarting without a connection shows the saved trip, not sign-in', async () => {
  await restartOffline(demo.users.ana);

  expect((await screen.findAllByText('Casa do Miradouro')).length).toBeGreaterThan(0);
  expect(screen.getByText(/Offline/)).toBeOnTheScreen();
});

test('the boarding pass opens offline, with the user’s own page and seat first', async () => {
  await restartOffline(demo.users.ben);

  await pressButton(/boarding pass/i);

  await screen.findByText('1 of 2');
  expect(screen.getAllByText(/^(\w+ Example|12[AB])$/).map(({ props }) => props.children)).toEqual([
    'Ben Example',
    '12B',
    'Ana Example',
    '12A',
  ]);
});

test('the boarding pass raises the brightness until it is closed', async () => {
  await restartOffline(demo.users.ana);
  Brightness.setBrightnessAsync.mockClear();

  await pressButton(/boarding pass/i);
  await pressButton('Close');

  await waitFor(() => expect(Brightness.setBrightnessAsync.mock.calls).toEqual([[1], [0.3]]));
});

describe('exporting offline', () => {
  async function openExport() {
    const adapters = { shareSheet: { shareFile: jest.fn() }, printer: { sharePdf: jest.fn() } };
    await restartOffline(demo.users.ana, adapters);
    await pressButton('Trip menu');
    await pressButton(/Export/);
    return adapters;
  }

  test('shares a calendar file without confirmation codes', async () => {
    const { shareSheet } = await openExport();

    await pressButton(/Calendar file/);

    const [[{ fileName, content }]] = shareSheet.shareFile.mock.calls;
    expect(fileName).toBe('Lisbon.ics');
    expect(content).toContain('TP 1351');
    expect(content).not.toContain('K7QP2M');
  });

  test('puts confirmation codes in the PDF once they are switched on', async () => {
    const { printer } = await openExport();

    await pressButton('Confirmation codes', 'switch');
    await pressButton(/PDF itinerary/);

    expect(printer.sharePdf).toHaveBeenCalledWith({
      fileName: 'Lisbon.pdf',
      html: expect.stringContaining('K7QP2M'),
    });
  });
});

test('a render error shows the recovery screen, which leads back to Trips', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenPicker() {
    throw new Error('Render failure for the test');
  }
  await renderApp({ user: demo.users.ana, DateTimePicker: BrokenPicker });

  await pressButton('New trip');
  await pressButton('Back to my trips');

  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
  consoleError.mockRestore();
});
