// Trips and steps for the timeline's scenes.
import { buildFlight, buildHotel, buildTrain } from '../../dev/bookingBuilders.js';
import { seedBookings, seedTrip, seedUser } from '../../dev/seedDocuments.js';
import { formatDate } from '../../functions/domain/format.js';
import { addDays, addMinutes } from '../../functions/domain/time.js';
import { getDeviceDate } from '../../src/utils/clock.js';
import { pressButton } from '../../test/support/browser.js';

const SCROLL_SETTLE_MS = 600;

export const getDate = (dayOffset) => addDays(getDeviceDate(), dayOffset);

export const getInstant = (minuteOffset) => addMinutes(new Date().toISOString(), minuteOffset);

export async function goToDay(page, dayOffset) {
  await pressButton(page, `Go to ${formatDate(getDate(dayOffset), 'EEEE d MMMM')}`);
  await page.waitForTimeout(SCROLL_SETTLE_MS);
}

function getLegTimes(startOffset, startTime, endOffset, endTime) {
  return {
    startLocal: `${getDate(startOffset)}T${startTime}`,
    endLocal: `${getDate(endOffset)}T${endTime}`,
  };
}

function buildGroupBookings(names) {
  const flyParty = (travelers, flightNumber, [fromIata, toIata], times) =>
    buildFlight({ travelers, flightNumber, fromIata, toIata, ...getLegTimes(...times) });
  const [londonParty, berlinParty] = [names.slice(0, 2), names.slice(2)];
  const bookStay = (name, checkInOffset, checkOutOffset, fields) =>
    buildHotel({
      name,
      checkIn: getDate(checkInOffset),
      checkOut: getDate(checkOutOffset),
      timeZone: 'Asia/Tokyo',
      ...fields,
    });
  return [
    flyParty(londonParty, 'JL44', ['LHR', 'HND'], [20, '19:20', 21, '17:15']),
    flyParty(berlinParty, 'LH185', ['BER', 'FRA'], [20, '09:45', 20, '10:55']),
    flyParty(berlinParty, 'LH716', ['FRA', 'HND'], [20, '13:45', 21, '09:50']),
    bookStay('浅草 はなれ旅館 — Asakusa Hanare Ryokan and Riverside Garden Annex', 21, 24),
    bookStay('Shinjuku Capsule Tower', 21, 23, { cancelledAt: getInstant(0) }),
    buildTrain({
      ...getLegTimes(24, '21:50', 25, '09:58'),
      operator: 'JR West',
      trainNumber: 'Sunrise Izumo',
      fromStation: '東京 Tokyo Marunouchi Central Entrance',
      toStation: '出雲市 Izumoshi',
      startTz: 'Asia/Tokyo',
      coach: '11',
      seats: ['21', '22', '23', '24', '25'],
      travelers: names,
    }),
    bookStay('Izumo Guesthouse', 25, 27),
    flyParty(names, 'JL286', ['IZO', 'HND'], [27, '19:25', 27, '20:45']),
    flyParty(names, 'NH106', ['HND', 'LAX'], [28, '00:30', 27, '18:45']),
    bookStay('Venice Beach Motel', 27, 29, { timeZone: 'America/Los_Angeles' }),
  ];
}

/** Five friends from two cities, with a night train and a return across the date line. */
export async function seedGroupTrip(admin) {
  const names = [
    'Ana Example',
    'Maximiliane von Hohenzollern-Sigmaringen',
    '山田 花子',
    'Дмитрий Образцов',
    'Ben Example',
  ];
  const [organizer, ...members] = await Promise.all(
    names.map((displayName) => seedUser(admin, { displayName })),
  );
  const trip = await seedTrip(admin, {
    name: 'Round the world by way of Tokyo, Izumo and Los Angeles, 2027',
    organizer,
    members,
    startDate: getDate(20),
    endDate: getDate(29),
  });
  await seedBookings(admin, trip, buildGroupBookings(names));
  return { organizer, trip };
}
