// Four friends and their trips, dated from today.
import { randomUUID } from 'node:crypto';
import { toDocumentData } from '../functions/domain/documents.js';
import { addDays } from '../functions/domain/time.js';
import { getDeviceDate } from '../src/utils/clock.js';
import { buildCar, buildFlight, buildHotel, buildTrain } from './bookingBuilders.js';
import { seedBookings, seedTrip, seedUser } from './seedDocuments.js';

const DEMO_PEOPLE = {
  ana: { displayName: 'Ana Example', nationality: 'GB' },
  ben: { displayName: 'Ben Example', nationality: 'US' },
  cleo: { displayName: 'Cleo Sample', nationality: 'FR' },
  dara: { displayName: 'Dara Sample', nationality: null },
};

const getDate = (dayOffset) => addDays(getDeviceDate(), dayOffset);
const getLocalTime = (dayOffset, time) => `${getDate(dayOffset)}T${time}`;
const getTripDates = (startOffset, endOffset) => ({
  startDate: getDate(startOffset),
  endDate: getDate(endOffset),
});
const getLegTimes = (dayOffset, startTime, endTime, endDayOffset = dayOffset) => ({
  startLocal: getLocalTime(dayOffset, startTime),
  endLocal: getLocalTime(endDayOffset, endTime),
});

function buildLisbonBookings({ cleo }) {
  const londonParty = {
    travelers: ['Ana Example', 'Ben Example'],
    confirmationCode: 'K7QP2M',
    source: 'email',
  };
  const parisParty = {
    travelers: ['Cleo Sample', 'Dara Sample'],
    confirmationCode: 'R4TZ8W',
    source: 'email',
    createdBy: cleo.id,
  };
  const barcodes = [
    ['Ana Example', 'M1EXAMPLE/ANA         EK7QP2M LHRLISTP 1351 123Y012A0025 100'],
    ['Ben Example', 'M1EXAMPLE/BEN         EK7QP2M LHRLISTP 1351 123Y012B0026 100'],
  ].map(([traveler, payload]) => ({ format: 'aztec', payload, traveler }));
  return [
    buildFlight({
      ...londonParty,
      ...getLegTimes(1, '07:20', '10:00'),
      seats: ['12A', '12B'],
      baggage: '1 × 23 kg',
      barcodes,
    }),
    buildFlight({
      ...parisParty,
      ...getLegTimes(1, '08:05', '10:15'),
      flightNumber: 'IB574',
      fromIata: 'ORY',
      toIata: 'MAD',
      seats: ['21C', '21D'],
    }),
    buildFlight({
      ...parisParty,
      ...getLegTimes(1, '10:55', '11:20'),
      flightNumber: 'IB533',
      fromIata: 'MAD',
      toIata: 'LIS',
    }),
    buildHotel({
      name: 'Casa do Miradouro',
      address: 'Rua da Graça 12, 1170-165 Lisboa',
      checkIn: getDate(1),
      checkOut: getDate(4),
      checkInTime: '15:00',
      checkOutTime: '11:00',
      confirmationCode: '4471902',
      notes: 'The key box is to the left of the green door.',
      source: 'email',
    }),
    buildCar({
      ...getLegTimes(2, '09:30', '19:00'),
      company: 'Tejo Rent',
      pickupPlace: 'Santa Apolónia station',
      dropoffPlace: 'Santa Apolónia station',
      confirmationCode: 'TR-20918',
    }),
    buildTrain({
      ...getLegTimes(4, '14:09', '16:58'),
      operator: 'CP',
      trainNumber: 'AP 133',
      coach: '4',
      seats: ['61', '62', '63', '64'],
      source: 'photo',
    }),
    buildFlight({
      ...londonParty,
      ...getLegTimes(5, '18:40', '21:00'),
      flightNumber: 'TP1330',
      fromIata: 'OPO',
      toIata: 'LGW',
    }),
  ];
}

function buildJapanBookings() {
  const timeZone = 'Asia/Tokyo';
  return [
    buildFlight({
      ...getLegTimes(150, '19:20', '17:15', 151),
      flightNumber: 'JL44',
      toIata: 'HND',
      seats: ['41A', '41C'],
      confirmationCode: 'JP55KD',
    }),
    buildHotel({
      name: '浅草 はなれ旅館',
      address: '2-8 Asakusa, Taito City, Tokyo',
      checkIn: getDate(151),
      checkOut: getDate(156),
      timeZone,
    }),
    buildTrain({
      ...getLegTimes(156, '10:30', '12:44'),
      operator: 'JR',
      trainNumber: 'Nozomi 25',
      fromStation: 'Tokyo',
      toStation: 'Kyoto',
      startTz: timeZone,
    }),
    buildHotel({
      name: 'Machiya by the Kamo',
      address: 'Shimogyo Ward, Kyoto',
      checkIn: getDate(156),
      checkOut: getDate(162),
      timeZone,
    }),
  ];
}

async function seedWishlist({ firestore }, trip, { ana, ben, cleo, dara }) {
  const ideas = [
    {
      author: ana,
      voters: [ana, ben, cleo, dara],
      title: 'Sunset at Senhora do Monte',
      note: 'Best view in town. Go early for a bench.',
    },
    {
      author: ben,
      voters: [ben, cleo, dara],
      title: 'Day trip to Sintra',
      note: 'About 40 minutes each way.',
      url: 'https://www.parquesdesintra.pt',
    },
    { author: cleo, voters: [cleo], title: 'Fado night in Alfama', note: 'Shall I book a table?' },
  ];
  const batch = firestore.batch();
  for (const { author, voters, title, note, url = null } of ideas) {
    const reference = firestore.doc(`wishItems/${randomUUID()}`);
    batch.set(
      reference,
      toDocumentData({
        tripId: trip.id,
        authorId: author.id,
        title,
        note,
        url,
        createdAt: trip.createdAt,
      }),
    );
    for (const { id: userId } of voters) {
      batch.set(reference.collection('votes').doc(userId), {
        tripId: trip.id,
        wishItemId: reference.id,
        userId,
      });
    }
  }
  await batch.commit();
}

/**
 * Returns `{ users, trips, bookings }`, each keyed by name. With `isIsolated`, ids, addresses and the
 * forwarding alias are random, so that many copies can share one emulator.
 */
export async function seedDemoData(admin, { isIsolated = false } = {}) {
  const users = {};
  for (const [name, fields] of Object.entries(DEMO_PEOPLE)) {
    users[name] = await seedUser(admin, {
      ...fields,
      ...(!isIsolated && { id: name, email: `${name}@example.com` }),
    });
  }
  const { ana, ben, cleo, dara } = users;
  const seedAnasTrip = (fields) => seedTrip(admin, { organizer: ana, ...fields });
  const trips = {
    lisbon: await seedAnasTrip({
      name: 'Lisbon',
      members: [ben, cleo, dara],
      ...getTripDates(1, 5),
      ...(!isIsolated && { inboxAlias: 'lisbondemo' }),
    }),
    japan: await seedAnasTrip({
      name: 'Japan',
      color: 'blue',
      members: [ben],
      ...getTripDates(150, 162),
    }),
    dolomites: await seedAnasTrip({
      name: 'Dolomites',
      color: 'green',
      members: [ben, cleo],
      ...getTripDates(-96, -89),
    }),
  };
  const bookings = {
    lisbon: await seedBookings(admin, trips.lisbon, buildLisbonBookings(users)),
    japan: await seedBookings(admin, trips.japan, buildJapanBookings()),
    dolomites: await seedBookings(admin, trips.dolomites, [
      buildHotel({
        name: 'Rifugio Alpenrose',
        checkIn: getDate(-96),
        checkOut: getDate(-89),
        timeZone: 'Europe/Rome',
      }),
    ]),
  };
  await seedWishlist(admin, trips.lisbon, users);
  return { users, trips, bookings };
}
