// Senders that print each message and record it in a collection that only the Admin SDK can read.

export function createRecordingMailSender(firestore) {
  return {
    async send({ to, subject, text }) {
      console.log(`Mail to ${to}: ${subject}`);
      await firestore.collection('devSentMails').add({ to, subject, text, sentAt: new Date() });
    },
  };
}

/** Records each send, then passes it to `pushSender` so that the alert also reaches the app. */
export function createRecordingPushSender(firestore, pushSender) {
  return {
    async send(userId, title, body, data) {
      console.log(`Push to ${userId}: ${title}`);
      await firestore.collection('devSentPushes').add({ recipient: userId, title, body });
      await pushSender.send(userId, title, body, data);
    },
  };
}
