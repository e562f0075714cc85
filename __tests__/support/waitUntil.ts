import { setTimeout } from 'node:timers/promises';

/** Polls until `assertion` passes, for work that runs in the background. Needs real timers. */
export async function waitUntil(assertion: () => unknown, remainingAttemptCount = 500) {
  try {
    await assertion();
  } catch (error) {
    if (remainingAttemptCount === 0) {
      throw error;
    }
    await setTimeout(10);
    await waitUntil(assertion, remainingAttemptCount - 1);
  }
}
