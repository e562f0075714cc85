interface RetryLoop {
  /** Runs the task now, or after the run in progress. Resolves when that run ends, even in failure. */
  runTask(): Promise<void>;
  stop(): void;
}

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Runs `task` on request, never concurrently, and retries it with backoff while it throws.
 * `signal` aborts when the loop stops.
 */
export function createRetryLoop(task: (signal: AbortSignal) => Promise<void>): RetryLoop {
  const controller = new AbortController();
  const { signal } = controller;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function runTask(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(attemptTask);
    }
    return lastRun;
  }

  async function attemptTask(): Promise<void> {
    isRunQueued = false;
    clearTimeout(retryTimeoutId);
    if (signal.aborted) {
      return;
    }
    try {
      await task(signal);
      failureCount = 0;
    } catch {
      scheduleRetry();
    }
  }

  function scheduleRetry(): void {
    if (signal.aborted) {
      return;
    }
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    // Jitter keeps devices from retrying all at once after an outage.
    retryTimeoutId = setTimeout(runTask, delayMs * (0.5 + Math.random() / 2));
  }

  return {
    runTask,
    stop() {
      controller.abort();
      clearTimeout(retryTimeoutId);
    },
  };
}
