const PAGE_SIZE = 500;

/** Options of a function that deletes an unbounded number of documents. */
export const CASCADE_OPTIONS = { timeoutSeconds: 540 };

/** Commits one batch for each page of `query`. `addWrite(batch, reference)` writes one document. */
async function writeMatches(query, addWrite) {
  const pageQuery = query.select().limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    for (const { ref } of page.docs) addWrite(batch, ref);
    await batch.commit();
    if (page.size < PAGE_SIZE) return;
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

/** Deletes every document that matches `query`, which has equality filters only. */
export function deleteMatches(query) {
  return writeMatches(query, (batch, reference) => batch.delete(reference));
}

/** Sets `fields` on every document that matches `query`, which has equality filters only. */
export function updateMatches(query, fields) {
  return writeMatches(query, (batch, reference) => batch.update(reference, fields));
}
