import { load } from 'cheerio';
import { buildFlight, buildHotel } from '../../../dev/bookingBuilders.js';
import { getExportFileName } from '../../../src/export/fileName.js';
import { buildItineraryHtml } from '../../../src/export/itinerary.js';

function renderItinerary(bookings, { name = 'Lisbon', options } = {}) {
  return load(buildItineraryHtml({ trip: { name }, bookings, today: '2027-04-01', options }));
}

const listTexts = ($, selector) =>
  $(selector)
    .toArray()
    .map((element) => $(element).text());

const flight = buildFlight({
  flightNumber: 'ZZ11',
  fromIata: 'LIS',
  toIata: 'MAD',
  startLocal: '2027-05-09T07:00',
  endLocal: '2027-05-09T09:20',
  confirmationCode: 'K7QX2M',
  travelers: ['Ana Exemplo'],
});

test('shows the flight, its airports and its local times', () => {
  expect(renderItinerary([flight])('article').text()).toMatch(/07:00.*ZZ ?11.*LIS.*MAD.*09:20/s);
});

test('withholds codes and names by default', () => {
  expect(renderItinerary([flight]).html()).not.toMatch(/K7QX2M|Exemplo/);
});

test('includes codes and names when switched on', () => {
  const $ = renderItinerary([flight], { options: { includesCodes: true, includesNames: true } });

  expect(listTexts($, 'dd')).toEqual(expect.arrayContaining(['K7QX2M', 'Ana Exemplo']));
});

test('lists a stay on its check-in and check-out days, with no invented time', () => {
  const $ = renderItinerary([buildHotel({ checkIn: '2027-05-03', checkOut: '2027-05-06' })]);

  expect(listTexts($, 'h2')).toEqual(['Monday 3 May', 'Thursday 6 May']);
  expect($('.when b')).toHaveLength(0);
});

test('markup, commas and line breaks in titles stay text', () => {
  const title = '</title><script>alert(1)</script>, "Inn"\n<img src=x>';

  const $ = renderItinerary([{ ...flight, title }], { name: title });

  expect(listTexts($, 'title, h1, h3')).toEqual([title, title, title]);
  expect($('script, img')).toHaveLength(0);
});

test('leaves out a cancelled booking', () => {
  expect(renderItinerary([{ ...flight, cancelledAt: flight.updatedAt }])('article')).toHaveLength(
    0,
  );
});

test.each([
  ['../Lisbon/Porto: May', 'Lisbon Porto May.pdf'],
  ['東京 2027', '東京 2027.pdf'],
  ['✈️', 'Trip.pdf'],
])('the trip name %s gives the file name %s', (name, expectedFileName) => {
  expect(getExportFileName({ name }, 'pdf')).toBe(expectedFileName);
});
