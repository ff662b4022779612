import { randomUUID } from 'node:crypto';
import { admin } from '../../support/emulators.js';

export function createAddress() {
  return `${randomUUID()}@example.com`;
}

/** Returns the code in the subject of the latest mail to `email`. */
export async function readMailedCode(email) {
  const mails = await admin.firestore.collection('devSentMails').where('to', '==', email).get();
  const [latest] = mails.docs.sort((a, b) => b.get('sentAt') - a.get('sentAt'));
  return /\d{6}/.exec(latest.get('subject'))[0];
}

export function getIncorrectCode(code) {
  return code === '000000' ? '111111' : '000000';
}
