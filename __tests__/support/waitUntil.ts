import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

/** Polls until `assertion` passes, for work that runs in the background. Needs real timers. */
export async function waitUntil(assertion: () => unknown) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      return await assertion();
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  return assertion();
}
