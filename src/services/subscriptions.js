// Every query that the app listens to. Each function returns its unsubscribe function.
import { collection, collectionGroup, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { subscribeToDocument, subscribeToQuery } from './listeners.js';

const MAX_LIST_LENGTH = 100;

const TRIP_PART_QUERIES = {
  members: (firestore) => collection(firestore, 'memberships'),
  bookings: (firestore) => collection(firestore, 'bookings'),
  dismissedWarnings: (firestore) =>
    query(collection(firestore, 'warnings'), where('dismissed', '==', true)),
  flightStatuses: (firestore) => collection(firestore, 'flightStatus'),
  inboxItems: (firestore) =>
    query(
      collection(firestore, 'inboundEmails'),
      orderBy('receivedAt', 'desc'),
      limit(MAX_LIST_LENGTH),
    ),
  wishItems: (firestore) => collection(firestore, 'wishItems'),
  votes: (firestore) => collectionGroup(firestore, 'votes'),
};

export const TRIP_PART_NAMES = Object.keys(TRIP_PART_QUERIES);

export function subscribeToTripPart({ firestore }, tripId, partName, observer) {
  const source = query(TRIP_PART_QUERIES[partName](firestore), where('tripId', '==', tripId));
  return subscribeToQuery(source, observer);
}

export function subscribeToTrip({ firestore }, tripId, observer) {
  return subscribeToDocument(doc(firestore, 'trips', tripId), observer);
}

export function subscribeToInvite({ firestore }, tripId, observer) {
  return subscribeToDocument(doc(firestore, 'trips', tripId, 'private', 'invite'), observer);
}

export function subscribeToOwnMemberships({ firestore }, userId, observer) {
  return subscribeToQuery(
    query(collection(firestore, 'memberships'), where('userId', '==', userId)),
    observer,
  );
}

export function subscribeToProfile({ firestore }, userId, observer) {
  return subscribeToDocument(doc(firestore, 'users', userId), observer);
}

export function buildAlertsQuery({ firestore }, userId) {
  return query(
    collection(firestore, 'alerts'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(MAX_LIST_LENGTH),
  );
}

export function subscribeToAlerts(firebase, userId, observer) {
  return subscribeToQuery(buildAlertsQuery(firebase, userId), observer);
}
