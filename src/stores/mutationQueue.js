import { createStore } from 'zustand/vanilla';
import { getBackoffMs } from '../utils/backoff.js';
import { selectIsOffline } from './connectionStore.js';

// A mutation that keeps failing while the server is reachable must not block the ones behind it.
const MAX_FAILURES_WHILE_ONLINE = 8;

/**
 * The time of the edit on the server's clock. It is never in the server's future, and always after
 * the version that the user edited, so a wrong device clock cannot block saving.
 */
function getUpdatedAt({ deviceTimeMs, baseUpdatedAt }, deviceNowMs, clockOffsetMs) {
  const editTimeMs = Math.min(deviceTimeMs, deviceNowMs) + clockOffsetMs;
  return new Date(
    Math.max(editTimeMs, baseUpdatedAt ? Date.parse(baseUpdatedAt) + 1 : 0),
  ).toISOString();
}

/**
 * Persists each mutation, then sends them one at a time in order. A refused mutation stays, with its
 * `refusal`, until the user retries or discards it. `onSent` runs before a sent mutation is removed.
 */
export function createMutationQueue({
  cache,
  connection,
  transport,
  createId,
  getDeviceTime,
  onSent,
}) {
  const store = createStore(() => ({ mutations: [] }));
  let lastSequence = 0;
  let isRunning = false;
  let isSending = false;
  let failureCount = 0;
  let onlineFailureCount = 0;
  let clockOffsetMs = null;
  let retryTimer;
  let unsubscribeFromConnection;

  const listMutations = () => store.getState().mutations;
  const findMutation = (mutationId) => listMutations().find(({ id }) => id === mutationId);

  function setMutations(mutations) {
    store.setState({
      mutations: mutations.sort((first, second) => first.sequence - second.sequence),
    });
  }

  async function saveMutation(mutation) {
    await cache.writeMutation(mutation);
    setMutations([...listMutations().filter(({ id }) => id !== mutation.id), mutation]);
    return mutation;
  }

  async function removeMutation(mutationId) {
    setMutations(listMutations().filter(({ id }) => id !== mutationId));
    await cache.removeMutation(mutationId);
  }

  /** Fixes `updatedAt` before the first attempt, so that a repeat is the same write. */
  async function stampMutation(mutation) {
    if (mutation.updatedAt) return mutation;
    clockOffsetMs ??= await transport.fetchClockOffsetMs();
    const updatedAt = getUpdatedAt(mutation, getDeviceTime(), clockOffsetMs);
    return isRunning && findMutation(mutation.id) ? saveMutation({ ...mutation, updatedAt }) : null;
  }

  async function completeMutation(mutation) {
    const { id, targetId, updatedAt } = mutation;
    const isSuccessor = (other) =>
      other.id !== id && other.targetId === targetId && !other.updatedAt;
    for (const successor of listMutations().filter(isSuccessor)) {
      if (updatedAt > (successor.baseUpdatedAt ?? ''))
        await saveMutation({ ...successor, baseUpdatedAt: updatedAt });
    }
    await onSent(mutation);
    await removeMutation(id);
  }

  async function sendMutation(queuedMutation) {
    const mutation = await stampMutation(queuedMutation);
    if (!mutation) return;
    let refusal;
    try {
      await transport.sendMutation(mutation);
    } catch (error) {
      if (error.isRetryable && onlineFailureCount < MAX_FAILURES_WHILE_ONLINE) throw error;
      refusal = { code: error.code };
    }
    if (!isRunning || !findMutation(mutation.id)) return;
    await (refusal ? saveMutation({ ...mutation, refusal }) : completeMutation(mutation));
  }

  async function sendPendingMutations() {
    const mutation = listMutations().find(({ refusal }) => !refusal);
    if (!mutation || !isRunning || isSending || !connection.getState().isConnected) return;
    clearTimeout(retryTimer);
    isSending = true;
    const isSettled = await sendMutation(mutation).then(
      () => true,
      () => false,
    );
    isSending = false;
    failureCount = isSettled ? 0 : failureCount + 1;
    onlineFailureCount =
      isSettled || selectIsOffline(connection.getState()) ? 0 : onlineFailureCount + 1;
    if (isSettled) sendPendingMutations();
    else if (isRunning) retryTimer = setTimeout(sendPendingMutations, getBackoffMs(failureCount));
  }

  function handleConnectionChange(state, previousState) {
    if (state.attemptCount === previousState.attemptCount) return;
    // The device clock may have been changed while the app was offline or in the background.
    clockOffsetMs = null;
    failureCount = 0;
    sendPendingMutations();
  }

  return {
    store,
    removeMutation,

    async load() {
      setMutations(await cache.readMutations());
      lastSequence = listMutations().at(-1)?.sequence ?? 0;
    },

    /** Resolves once `mutation` is on disk. */
    async enqueue(mutation) {
      lastSequence += 1;
      await saveMutation({
        ...mutation,
        id: createId(),
        sequence: lastSequence,
        deviceTimeMs: getDeviceTime(),
      });
      sendPendingMutations();
    },

    start() {
      isRunning = true;
      unsubscribeFromConnection = connection.subscribe(handleConnectionChange);
      sendPendingMutations();
    },

    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
      unsubscribeFromConnection?.();
    },
  };
}
