import { buildTrain } from '../../../dev/bookingBuilders.js';
import { seedBookings, seedTrip } from '../../../dev/seedDocuments.js';
import { pressButton, waitForText } from '../../../test/support/browser.js';

async function openExport(page, tripName) {
  await pressButton(page, tripName);
  await pressButton(page, 'Trip menu');
  await pressButton(page, 'Export');
}

export async function captureBoardingPass({ admin, seedDemo, openPage, capture }) {
  const { users, trips } = await seedDemo();
  const barcodes = [
    {
      format: 'pdf417',
      payload: 'CP-AP133-COACH4-SEAT61-0471902-SIGNATURE',
      traveler: 'EXAMPLE/ANA MS',
    },
  ];
  await seedBookings(admin, trips.dolomites, [
    buildTrain({
      fromStation: 'Bolzano',
      toStation: 'München Hauptbahnhof',
      trainNumber: 'RJ 84',
      coach: '24',
      seats: ['61'],
      barcodes,
    }),
  ]);
  const page = await openPage({ user: users.ana });

  await pressButton(page, 'Lisbon');
  await pressButton(page, /boarding pass/i);
  await waitForText(page, '1 of 2');
  await capture(page, 'boarding-pass--default');

  await page.reload();
  await pressButton(page, 'Dolomites');
  await pressButton(page, 'Bolzano');
  await pressButton(page, 'Open ticket');
  await capture(page, 'boarding-pass--train');
}

export async function captureExport({ admin, seedDemo, openPage, capture, outputDirectory }) {
  const { users } = await seedDemo();
  await seedTrip(admin, { organizer: users.ana, name: 'Someday' });
  const page = await openPage({ user: users.ana });

  await openExport(page, 'Lisbon');
  await capture(page, 'export--default');
  await page.getByRole('switch', { name: 'Traveler names' }).first().click();
  await capture(page, 'export--with-names');
  const [itineraryPage] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'PDF itinerary'),
  ]);
  await itineraryPage.waitForLoadState();
  await itineraryPage.pdf({
    path: `${outputDirectory}/export--itinerary.pdf`,
    preferCSSPageSize: true,
  });

  await page.reload();
  await openExport(page, 'Someday');
  await capture(page, 'export--empty');
}
