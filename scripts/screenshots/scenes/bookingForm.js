import { buildHotel } from '../../../dev/bookingBuilders.js';
import { seedBookings, seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { addDays } from '../../../functions/domain/time.js';
import { getDeviceDate } from '../../../src/utils/clock.js';
import { fillField, pickValue, pressButton, waitForText } from '../../../test/support/browser.js';

const getDate = (dayOffset) => addDays(getDeviceDate(), dayOffset);

async function chooseAirport(page, label, query) {
  await pressButton(page, new RegExp(`^${label}:`));
  await fillField(page, 'City, airport or code', query);
  await pressButton(page, new RegExp(`^${query}`));
  await page.getByRole('textbox', { name: 'City, airport or code' }).waitFor({ state: 'detached' });
}

function scrollTo(page, text, block) {
  const target = page.getByText(text, { exact: true }).last();
  return () => target.evaluate((node, position) => node.scrollIntoView({ block: position }), block);
}

export async function captureBookingFormTypes({ seedDemo, openPage, capture }) {
  const { users } = await seedDemo();
  const page = await openPage({ user: users.ana, timezoneId: 'Europe/London' });
  const selectType = (name) => page.getByRole('radio', { name }).click();
  const captureTop = (name) => capture(page, name, scrollTo(page, 'Hotel', 'center'));
  await pressButton(page, 'Japan');
  await pressButton(page, /^Add$/);
  await pressButton(page, 'Enter by hand');
  await capture(page, 'booking-form--default');
  await fillField(page, 'Flight number', 'Tokyo');
  await pressButton(page, 'Save booking');
  await capture(page, 'booking-form--errors');

  await fillField(page, 'Flight number', 'NH 106');
  await pressButton(page, /^Departure airport:/);
  await fillField(page, 'City, airport or code', 'lon');
  await capture(page, 'booking-form--airport-search');
  await pressButton(page, 'Close');
  await chooseAirport(page, 'Departure airport', 'HND');
  await chooseAirport(page, 'Arrival airport', 'LAX');
  await pickValue(page, 'Departure date', getDate(162));
  await pickValue(page, 'Departure time', '00:30');
  await pickValue(page, 'Arrival time', '18:45');
  await captureTop('booking-form--flight');
  await page.getByRole('checkbox', { name: 'Ana Example' }).click();
  await fillField(page, 'Seats', '41A, 41C');
  await fillField(page, 'Another traveler', '山田 花子');
  await pressButton(page, 'Add traveler');
  await capture(page, 'booking-form--details', scrollTo(page, 'Optional details', 'start'));
  await pickValue(page, 'Arrival date', getDate(162 + 365));
  await capture(page, 'booking-form--long-flight', scrollTo(page, 'Optional details', 'end'));
  await pressButton(page, 'Save booking');
  await capture(page, 'booking-form--long-flight-question');
  await pressButton(page, 'Check the dates');

  await selectType('Train');
  await fillField(page, 'From station', 'Kyoto');
  await fillField(page, 'To station', 'Shin-Osaka');
  await pickValue(page, 'Departure time', '09:12');
  await pressButton(page, 'Clear Arrival time');
  await pickValue(page, 'Arrival time', '09:26');
  await captureTop('booking-form--train');
  await pressButton(page, /^Arrival time zone:/);
  await fillField(page, 'City or country', 'port');
  await capture(page, 'booking-form--zone-search');
  await pressButton(page, 'Close');

  await selectType('Car');
  await fillField(page, 'Rental company', 'Kansai Rent-a-Car');
  await fillField(page, 'Pick-up place', 'Osaka Itami Airport');
  await pickValue(page, 'Drop-off time', '18:00');
  await captureTop('booking-form--car');

  await selectType('Hotel');
  await fillField(page, 'Name of the stay', 'Ryokan Momiji');
  await fillField(page, 'Address', '3-12 Takabatake, Nara, Japan');
  await pickValue(page, 'Check-in date', getDate(159));
  await pickValue(page, 'Check-out date', getDate(162));
  await captureTop('booking-form--hotel');
}

export async function captureBookingFormReview({ admin, openPage, capture }) {
  const organizer = await seedUser(admin);
  const trip = await seedTrip(admin, { organizer, startDate: getDate(20), endDate: getDate(24) });
  const [booking] = await seedBookings(admin, trip, [
    buildHotel({
      name: 'Pensão Flor da Ribeira',
      checkIn: getDate(20),
      checkOut: null,
      timeZone: 'UTC',
      source: 'email',
      reviewState: 'needs_review',
      reviewFields: ['name', 'checkOut'],
    }),
  ]);
  const page = await openPage({ user: organizer });
  await pressButton(page, 'Lisbon');
  await pressButton(page, 'Pensão Flor da Ribeira');
  await pressButton(page, 'Edit booking');
  await waitForText(page, 'Confirm booking');
  await capture(page, 'booking-form--review');
  await admin.firestore.doc(`bookings/${booking.id}`).delete();
  await waitForText(page, 'Someone just deleted');
  await capture(page, 'booking-form--deleted');
}
