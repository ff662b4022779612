// Parsers and OCR run in worker threads, because only a thread can be stopped in the middle of
// synchronous work. Idle threads stay warm and do not keep the process alive.
import { Piscina } from 'piscina';
import { PHOTO_LIMITS } from '../../../domain/limits.js';
import { ExtractionError, PART_LIMITS } from '../problems.js';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;
const MEMORY_POLL_INTERVAL_MS = 50;

/** Polls the process, because a thread's `resourceLimits` do not cover decompression buffers. */
function watchResources(timeoutMs) {
  const controller = new AbortController();
  // Concurrent tasks add to the same figure, so growth counts only once the process is large.
  const maxRssBytes = Math.max(
    PART_LIMITS.processBytes,
    process.memoryUsage.rss() + PART_LIMITS.memoryBytes,
  );
  const deadlineMs = performance.now() + timeoutMs;
  const interval = setInterval(() => {
    if (process.memoryUsage.rss() > maxRssBytes || performance.now() > deadlineMs) {
      controller.abort();
    }
  }, MEMORY_POLL_INTERVAL_MS);
  return { signal: controller.signal, stop: () => clearInterval(interval) };
}

/**
 * Returns `runTask(name, input, signal)`, which calls the task `name` of the module at
 * `moduleUrl` in a thread. It rejects with `signal.reason` on abort, and with an ExtractionError
 * when the input is at fault or the task exceeds `timeoutMs` or the memory limit.
 */
function createTaskRunner(moduleUrl, timeoutMs) {
  let pool;
  return async function runTask(name, input, signal) {
    pool ??= new Piscina({
      filename: moduleUrl.href,
      minThreads: 1,
      maxThreads: MAX_THREAD_COUNT,
      idleTimeout: IDLE_TIMEOUT_MS,
    });
    const watchdog = watchResources(timeoutMs);
    try {
      const taskSignal = AbortSignal.any([watchdog.signal, signal].filter(Boolean));
      const { result, errorCode } = await pool.run({ name, input }, { signal: taskSignal });
      if (errorCode) throw new ExtractionError(errorCode);
      return result;
    } catch (error) {
      signal?.throwIfAborted();
      throw watchdog.signal.aborted ? new ExtractionError('part-too-complex') : error;
    } finally {
      watchdog.stop();
    }
  };
}

export const runDocumentTask = createTaskRunner(
  new URL('documentTasks.js', import.meta.url),
  PART_LIMITS.timeoutMs,
);
export const runImageTask = createTaskRunner(
  new URL('imageTasks.js', import.meta.url),
  PHOTO_LIMITS.timeoutMs,
);
