import { buildCar, buildFlight, buildHotel, buildTrain } from '../../dev/bookingBuilders.js';
import { buildTombstone, toDocumentData } from '../../functions/domain/documents.js';
import { MAX_LENGTH } from '../../functions/domain/limits.js';
import {
  admin,
  clients,
  getTimeFromNow,
  isAllowed,
  listAllowedRoles,
  MEMBER_ROLES,
  seedDocument,
  seedGroupTrip,
  SIGNED_IN_ROLES,
} from './rulesEnvironment.js';

const { id: tripId } = await seedGroupTrip();
const { id: otherTripId } = await seedGroupTrip();
const { id: deletedTripId } = await seedGroupTrip({ deletedAt: new Date() });

function buildDocument(fields, { id, ...booking } = buildFlight()) {
  const updatedAt = getTimeFromNow(-10);
  return toDocumentData({ ...booking, tripId, createdBy: 'owner', updatedAt, ...fields });
}

function canCreate(data) {
  return isAllowed(clients.owner.collection('bookings').add(data));
}

function editBooking(client, path, fields) {
  return client.doc(path).update({ notes: 'Window', updatedAt: getTimeFromNow(-1), ...fields });
}

function writeTombstone(client, path, fields) {
  const tombstone = buildTombstone({ tripId, createdBy: 'owner' }, getTimeFromNow(-20));
  return client.doc(path).set({ ...tombstone, ...fields });
}

let path;
beforeEach(async () => {
  path = await seedDocument('bookings', buildDocument());
});

describe('reading', () => {
  test('members read a booking and query their trip', async () => {
    const runQuery = (client) => client.collection('bookings').where('tripId', '==', tripId).get();
    expect(await listAllowedRoles((client) => client.doc(path).get())).toEqual(MEMBER_ROLES);
    expect(await listAllowedRoles(runQuery)).toEqual(MEMBER_ROLES);
  });

  test('nobody runs an unscoped query', async () => {
    expect(await listAllowedRoles((client) => client.collection('bookings').get())).toEqual([]);
  });

  test('a signed-in user can read an id that does not exist', async () => {
    const readMissing = (client) => client.doc('bookings/missing').get();
    expect(await listAllowedRoles(readMissing)).toEqual(SIGNED_IN_ROLES);
  });
});

describe('creating', () => {
  test('members create their own bookings', async () => {
    const createDocument = (client, createdBy) =>
      client.collection('bookings').add(buildDocument({ createdBy }));
    expect(await listAllowedRoles(createDocument)).toEqual(MEMBER_ROLES);
  });

  test.each([buildHotel({ checkInTime: '15:00' }), buildTrain({ seats: ['41'] }), buildCar()])(
    'accepts a $type',
    async (booking) => {
      expect(await canCreate(buildDocument({}, booking))).toBe(true);
    },
  );

  test('accepts the largest values that the schema accepts', async () => {
    const buildText = (name) => 'é'.repeat(MAX_LENGTH[name]);
    const buildList = (name) => Array(MAX_LENGTH.list).fill(buildText(name));
    const flight = buildFlight({
      title: buildText('text'),
      confirmationCode: buildText('code'),
      notes: buildText('notes'),
      travelers: buildList('text'),
      seats: buildList('code'),
      baggage: buildText('text'),
      startTz: 'America/Argentina/ComodRivadavia',
      startLocal: '2027-05-02T07:20',
    });
    expect(await canCreate(buildDocument({}, flight))).toBe(true);
  });

  test('accepts an unchanged replay', async () => {
    const data = (await admin.firestore.doc(path).get()).data();
    const replay = clients.owner
      .doc(path)
      .set(buildDocument({ updatedAt: data.updatedAt.toDate() }));
    expect(await isAllowed(replay)).toBe(true);
  });

  test.each([
    ['another creator', { createdBy: 'member' }],
    ['a trip marked deleted', { tripId: deletedTripId }],
    ['an import source', { source: 'email' }],
    ['a server field', { barcodes: [] }],
    ['needs_review', { reviewState: 'needs_review' }],
    ['a future updatedAt', { updatedAt: getTimeFromNow(60) }],
    ['an unknown type', { type: 'boat' }],
    ['details of another type', { type: 'car' }],
    ['an empty title', { title: '' }],
    ['long notes', { notes: 'x'.repeat(MAX_LENGTH.notes + 1) }],
    ['a traveler that is not text', { travelers: [1] }],
    ['too many travelers', { travelers: Array(MAX_LENGTH.list + 1).fill('Ana') }],
    ['a numeric startAt', { startAt: 1 }],
    ['a time without a zone', { startTz: null }],
    ['an end before the start', { endAt: new Date(0) }],
  ])('refuses %s', async (_, fields) => {
    expect(await canCreate(buildDocument(fields))).toBe(false);
  });

  test.each([
    [{ plan: 'premium' }, buildFlight()],
    [{ flightNumber: 'tp 1351' }, buildFlight()],
    [{ toIata: 'LISB' }, buildFlight()],
    [{ checkOut: '2027-05-03' }, buildHotel()],
    [{ checkInTime: '25:00' }, buildHotel()],
    [{ seats: '41' }, buildTrain()],
    [{ company: 1 }, buildCar()],
  ])('refuses the details %j', async (details, booking) => {
    const data = buildDocument({ details: { ...booking.details, ...details } }, booking);
    expect(await canCreate(data)).toBe(false);
  });
});

describe('editing', () => {
  test('only the creator edits a booking, and the organizer does not', async () => {
    expect(await listAllowedRoles((client) => editBooking(client, path))).toEqual(['owner']);
  });

  test('the creator confirms an import that has server fields', async () => {
    await admin.firestore
      .doc(path)
      .update({ source: 'email', reviewState: 'needs_review', barcodes: [] });
    const edit = editBooking(clients.owner, path, { reviewState: 'confirmed' });
    expect(await isAllowed(edit)).toBe(true);
  });

  test('a removed member cannot edit or delete their own booking', async () => {
    const createdBy = 'removed';
    await admin.firestore.doc(path).update({ createdBy });
    expect(await isAllowed(editBooking(clients.removed, path))).toBe(false);
    expect(await isAllowed(writeTombstone(clients.removed, path, { createdBy }))).toBe(false);
  });

  test('nobody edits a booking in a trip marked deleted', async () => {
    await admin.firestore.doc(path).update({ tripId: deletedTripId });
    expect(await listAllowedRoles((client) => editBooking(client, path))).toEqual([]);
  });

  test.each([
    ['a change of createdBy', { createdBy: 'member' }],
    ['a move into another of the creator’s trips', { tripId: otherTripId }],
    ['a change of source', { source: 'photo' }],
    ['a server field', { cancelledAt: new Date(0) }],
    ['deletedAt beside the content', { deletedAt: new Date(0) }],
    ['invalid content', { title: 1 }],
    ['a stale updatedAt', { updatedAt: getTimeFromNow(-60) }],
    ['a future updatedAt', { updatedAt: getTimeFromNow(60) }],
  ])('refuses %s', async (_, fields) => {
    expect(await isAllowed(editBooking(clients.owner, path, fields))).toBe(false);
  });
});

describe('deleting', () => {
  test('only the creator writes a tombstone, which wins over a later edit', async () => {
    expect(await listAllowedRoles((client) => writeTombstone(client, path))).toEqual(['owner']);
  });

  test('nobody removes the document', async () => {
    expect(await listAllowedRoles((client) => client.doc(path).delete())).toEqual([]);
  });

  test('a tombstone can be replayed', async () => {
    await writeTombstone(clients.owner, path);
    expect(await isAllowed(writeTombstone(clients.owner, path))).toBe(true);
  });

  test('a tombstone cannot be edited or revived', async () => {
    await writeTombstone(clients.owner, path);
    expect(await isAllowed(editBooking(clients.owner, path))).toBe(false);
    expect(await isAllowed(clients.owner.doc(path).set(buildDocument()))).toBe(false);
  });

  test.each([
    ['tripId', otherTripId],
    ['createdBy', 'member'],
  ])('a tombstone cannot change %s', async (field, value) => {
    expect(await isAllowed(writeTombstone(clients.owner, path, { [field]: value }))).toBe(false);
  });
});
