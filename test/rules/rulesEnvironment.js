// Loads firestore.rules into a project of its own for one test file, and seeds a trip in it.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp } from 'firebase-admin/app';
import { setLogLevel } from 'firebase/firestore';
import { connectAdmin } from '../../dev/admin.js';
import { seedTrip } from '../../dev/seedDocuments.js';
import { getMembershipId } from '../../functions/domain/documents.js';
import { MINUTE_MS } from '../../functions/domain/time.js';

/** Each role is also a user id. `owner` is the member who created the document under test. */
export const ROLES = ['signed-out', 'non-member', 'removed', 'member', 'owner', 'organizer'];
export const MEMBER_ROLES = ['member', 'owner', 'organizer'];
export const SIGNED_IN_ROLES = ROLES.slice(1);

const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
setLogLevel('silent');

/** Bypasses the rules. */
export const admin = connectAdmin(projectId);

/** A client Firestore instance for each role. */
export const clients = Object.fromEntries(
  ROLES.map((role) => [
    role,
    (role === 'signed-out'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(role)
    ).firestore(),
  ]),
);

afterAll(async () => {
  await environment.cleanup();
  await admin.firestore.terminate();
  await deleteApp(admin.adminApp);
});

/** Creates a trip of `organizer`, `owner` and `member`, which `removed` has been removed from. */
export async function seedGroupTrip(fields) {
  const [organizer, ...members] = ['organizer', 'owner', 'member', 'removed'].map((id) => ({
    id,
    displayName: id,
  }));
  const trip = await seedTrip(admin, { organizer, members, ...fields });
  await admin.firestore.doc(`memberships/${getMembershipId(trip.id, 'removed')}`).delete();
  return trip;
}

/** Stores `data` under a random id in `collectionPath`. Returns the document's path. */
export async function seedDocument(collectionPath, data) {
  return (await admin.firestore.collection(collectionPath).add(data)).path;
}

/** Resolves to false if the rules refuse `operation`, and rejects on any other error. */
export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Runs `runOperation(client, role)` as each role in turn. Returns the roles that succeeded. */
export async function listAllowedRoles(runOperation) {
  const allowedRoles = [];
  for (const role of ROLES) {
    if (await isAllowed(runOperation(clients[role], role))) allowedRoles.push(role);
  }
  return allowedRoles;
}

export function getTimeFromNow(minuteCount) {
  return new Date(Date.now() + minuteCount * MINUTE_MS);
}
