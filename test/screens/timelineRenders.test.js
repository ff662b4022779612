import { writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { generateTrip } from '../../dev/generateBookings.js';
import { seedUser } from '../../dev/seedDocuments.js';
import { formatServiceNumber } from '../../functions/domain/bookingText.js';
import { buildTimelineRows } from '../../functions/domain/timeline.js';
import { addDays, addMinutes, toLocal } from '../../functions/domain/time.js';
import { DayHeader } from '../../src/components/timeline/DayHeader.js';
import { EntryRow } from '../../src/components/timeline/EntryRow.js';
import { createUserCache } from '../../src/services/persistence.js';
import { getDeviceDate } from '../../src/utils/clock.js';
import { admin } from '../support/emulators.js';
import { waitUntil } from '../support/waitUntil.js';
import { pickValue, pressButton, renderApp } from './support/renderApp.js';

// Each mock calls the real component, inside the list's own `memo`, and so counts its renders.
jest.mock('../../src/components/timeline/EntryRow.js', () => ({
  EntryRow: jest.fn(jest.requireActual('../../src/components/timeline/EntryRow.js').EntryRow),
}));
jest.mock('../../src/components/timeline/DayHeader.js', () => {
  const headers = jest.requireActual('../../src/components/timeline/DayHeader.js');
  return { ...headers, DayHeader: jest.fn(headers.DayHeader) };
});

/** Opens `record` from the cache, offline, which spares the emulator 1,000 triggers. */
async function openCachedTrip(user, record) {
  const { device, restartApp } = await renderApp({ user });
  await screen.findByText('No trips yet');
  const cache = createUserCache(device.storage, user.id);
  await waitUntil(() => cache.read('account'));
  device.setConnected(false);
  await cache.writeTrip(record);
  restartApp();
  await pressButton(/World tour/);
}

/** The first flight that has a connection, so that moving its arrival also changes a layover. */
function findConnectingFlight(record) {
  const rows = buildTimelineRows(record, getDeviceDate());
  const { booking } = rows.find(({ gapText }) => gapText?.includes('layover'));
  return record.bookings[record.bookings.indexOf(booking) - 1];
}

test('editing one booking of 1,000 renders at most 3 rows again', async () => {
  const user = await seedUser(admin);
  const record = generateTrip(1000, { ownerId: user.id, startDate: addDays(getDeviceDate(), 30) });
  const flight = findConnectingFlight(record);
  const newArrival = toLocal(addMinutes(flight.endAt, -5), flight.endTz);
  await openCachedTrip(user, record);
  await pressButton(new RegExp(`${formatServiceNumber(flight)}$`));
  await pressButton('Edit booking');
  await pickValue('Arrival time', newArrival.time);
  expect(new Set(EntryRow.mock.calls.map(([{ booking }]) => booking)).size).toBeGreaterThan(10);
  jest.clearAllMocks();

  await pressButton('Save changes');
  await screen.findByText('Changes saved');

  const renderedBookingIds = EntryRow.mock.calls.map(([{ booking }]) => booking.id);
  const rowsRenderedPerEdit = renderedBookingIds.length + DayHeader.mock.calls.length;
  if (process.env.RENDER_REPORT_PATH) {
    writeFileSync(process.env.RENDER_REPORT_PATH, JSON.stringify({ rowsRenderedPerEdit }));
  }
  expect(renderedBookingIds).toContain(flight.id);
  expect(rowsRenderedPerEdit).toBeLessThanOrEqual(3);
});
