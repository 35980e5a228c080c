import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

export async function waitUntil(condition) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Condition still false after ${TIMEOUT_MS} ms: ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
