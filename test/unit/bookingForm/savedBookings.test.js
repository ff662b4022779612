import { buildCar, buildFlight, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import { UNKNOWN_TIME_ZONE } from '../../../functions/domain/booking.js';
import { bookingSchema } from '../../../functions/domain/bookingSchema.js';
import { toFormValues } from '../../../src/utils/bookingForm/formValues.js';
import { editBooking } from './formFixtures.js';

describe('opening and saving unchanged', () => {
  test('a late flight keeps its date three times over on a phone in Tokyo', () => {
    let booking = buildFlight({
      flightNumber: 'ZZ218',
      fromIata: 'BOS',
      startLocal: '2027-05-02T23:40',
      endLocal: '2027-05-03T11:10',
    });

    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      booking = editBooking(booking, {}, { deviceTimeZone: 'Asia/Tokyo' }).content;
    }

    expect(toFormValues(booking)).toMatchObject({ startDate: '2027-05-02', startTime: '23:40' });
    expect(booking).toMatchObject({
      startAt: '2027-05-03T03:40:00.000Z',
      endAt: '2027-05-03T10:10:00.000Z',
    });
  });

  test.each([
    [
      'a flight with every field',
      buildFlight({
        airline: 'Portugália',
        seats: ['1A', '1B'],
        baggage: '23 kg',
        travelers: ['Ana'],
        notes: 'Aisle',
        confirmationCode: 'K7QP2M',
      }),
    ],
    ['a flight whose zone differs from its airport’s', buildFlight({ startTz: 'Europe/Paris' })],
    ['a flight without an airline', buildFlight({ airline: null })],
    ['a stay without times', buildHotel({ address: '1 Boston Road' })],
    ['a stay with times', buildHotel({ checkInTime: '15:00', checkOutTime: '11:00' })],
    ['a train', buildTrain({ operator: 'CP', trainNumber: 'AP 133', coach: '4', seats: ['61'] })],
    ['a car', buildCar()],
    [
      'a train in the repeated hour of an autumn night',
      buildTrain({ startAt: '2027-10-31T01:30:00Z', endAt: '2027-10-31T04:00:00Z' }),
    ],
  ])('%s is unchanged', (description, booking) => {
    expect(editBooking(booking).content).toEqual(bookingSchema.parse(booking));
  });
});

describe('an import without a zone', () => {
  const train = buildTrain({
    fromStation: 'Tunes',
    toStation: 'Silves',
    startTz: UNKNOWN_TIME_ZONE,
  });

  test('keeps its clock times in the zone of the nearest booking', () => {
    const { content } = editBooking(train, {}, { otherBookings: [buildHotel()] });

    expect(content).toMatchObject({
      startAt: '2027-05-06T13:09:00.000Z',
      startTz: 'Europe/Lisbon',
      endTz: 'Europe/Lisbon',
    });
  });

  test('asks for a zone when the trip offers none', () => {
    expect(editBooking(train).errors).toEqual({
      startTz: 'Choose a time zone',
      endTz: 'Choose a time zone',
    });
  });
});
