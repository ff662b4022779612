// Example: "482913" in "482913 is your Fellowfare code".
const SIX_DIGIT_CODE = /\b\d{6}\b/;

/** The code in the latest mail that the recording sender took for `email`, or undefined. */
export async function readLatestCode({ firestore }, email) {
  const { docs } = await firestore.collection('devSentMails').where('to', '==', email).get();
  const [latestMail] = docs
    .map((doc) => doc.data())
    .sort((first, second) => second.sentAt - first.sentAt);
  return latestMail && SIX_DIGIT_CODE.exec(latestMail.subject)[0];
}
