/** Returns `enqueueTask(key, task)`, which runs `task` once the earlier tasks of `key` have settled. */
export function createKeyedQueue() {
  const lastResults = new Map();
  return async function enqueueTask(key, task) {
    const result = Promise.allSettled([lastResults.get(key)]).then(() => task());
    lastResults.set(key, result);
    try {
      return await result;
    } finally {
      if (lastResults.get(key) === result) lastResults.delete(key);
    }
  };
}
