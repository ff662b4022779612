// Prints results that must not depend on the host's zone or Intl. See hostIndependence.test.js.
import { buildCar, buildFlight, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import { getLocalEnd, getLocalStart } from '../../../functions/domain/booking.js';
import { formatDate, formatDateRange } from '../../../functions/domain/format.js';
import { toInstant } from '../../../functions/domain/time.js';
import { computeWarnings } from '../../../functions/domain/warnings.js';

const stay = buildHotel({ checkIn: '2027-05-03', checkOut: '2027-05-06' });
const stayDates = [getLocalStart(stay).date, getLocalEnd(stay).date];
const car = buildCar({
  startLocal: '2027-05-16T21:30',
  endLocal: null,
  startTz: 'Pacific/Honolulu',
});
const flight = buildFlight({
  fromIata: 'HND',
  toIata: 'LAX',
  startLocal: '2027-05-17T00:30',
  endLocal: '2027-05-16T18:45',
});
const warnings = computeWarnings({
  trip: { startDate: '2027-03-26', endDate: '2027-03-28' },
  bookings: [
    buildTrain({ startLocal: '2027-03-26T23:59', endLocal: '2027-03-27T04:00' }),
    buildTrain({ startLocal: '2027-03-27T23:59', endLocal: '2027-03-28T04:01' }),
  ],
});

console.log(
  JSON.stringify({
    host: {
      offsetMinutes: -new Date('2027-05-03').getTimezoneOffset(),
      hasIntl: 'Intl' in globalThis,
    },
    kolkataInstant: toInstant('2027-05-03', '14:00', 'Asia/Kolkata'),
    kyivInstant: toInstant('2027-05-03', '14:00', 'Europe/Kyiv'),
    honoluluPickup: getLocalStart(car),
    stayDates,
    stayLabels: [formatDate(stayDates[0]), formatDateRange(...stayDates)],
    dateLineInstants: [flight.startAt, flight.endAt],
    missingNights: warnings.map(({ night }) => night),
  }),
);
