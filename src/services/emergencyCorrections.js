// Listeners on the corrections that scripts/publishEmergencyCorrections.js writes. Each calls
// `onData` with an array of entries and returns its unsubscribe function.
import { collection, doc, query, where } from 'firebase/firestore';
import { embassySchema, emergencyInfoSchema } from '../../functions/domain/emergency.js';
import { subscribeToDocument, subscribeToQuery } from './listeners.js';

/** Skips a malformed document, such as one edited in the console, and ignores unknown fields. */
function parseEntries(schema, documents) {
  return documents.flatMap((document) => schema.strip().safeParse(document).data ?? []);
}

export function subscribeToEmergencyInfo({ firestore }, countryIso2, onData) {
  return subscribeToDocument(doc(firestore, 'emergencyInfo', countryIso2), {
    onData: (info) => onData(parseEntries(emergencyInfoSchema, info ? [info] : [])),
  });
}

export function subscribeToEmbassies({ firestore }, countryIso2, nationality, onData) {
  const source = query(
    collection(firestore, 'embassies'),
    where('countryIso2', '==', countryIso2),
    where('forNationality', '==', nationality),
  );
  return subscribeToQuery(source, {
    onData: (embassies) => onData(parseEntries(embassySchema, embassies)),
  });
}
