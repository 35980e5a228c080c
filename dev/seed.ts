import { setTimeout as delay } from 'node:timers/promises';

import { getAuth } from 'firebase-admin/auth';

import { getCallableUrl } from './callableClient';
import { connectAdminToEmulators } from './emulatorAdmin';
import { EMULATOR_HOST, EMULATOR_PORTS } from './emulatorConfig';
import { PREVIEW_URL } from './preview/chromium';
import { createSeededAccount } from './seedAccount';
import { TEST_ACCOUNTS } from './testAccounts';

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 1_000;

const SEEDS = [
  { ...TEST_ACCOUNTS.newUser, label: 'New user', options: { hasProfile: false } },
  { ...TEST_ACCOUNTS.lowBalance, label: '40 points', options: { pointBalance: 40 } },
  { ...TEST_ACCOUNTS.member, label: 'Member', options: { pointBalance: 160, isMember: true } },
];

/** The Functions emulator answers 404 until it has loaded the function. */
async function isServed(url: string): Promise<boolean> {
  const response = await fetch(url, { method: 'OPTIONS' }).catch(() => null);
  return response !== null && response.status !== 404;
}

/** The Firestore emulator starts before the other two. */
async function waitForEmulators(): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  for (const url of [
    `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
    getCallableUrl('initializeAccount'),
  ]) {
    while (!(await isServed(url))) {
      if (Date.now() > deadlineMs) {
        throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
      }
      await delay(POLL_INTERVAL_MS);
    }
  }
}

async function seedTestAccounts(): Promise<void> {
  await waitForEmulators();
  connectAdminToEmulators();
  for (const { email, options } of SEEDS) {
    const { users } = await getAuth().getUsers([{ email }]);
    if (users.length === 0) {
      await createSeededAccount({ email, ...options });
    }
  }
  console.log(`Browser preview: ${PREVIEW_URL}\nTest logins:`);
  for (const { label, email, password } of SEEDS) {
    console.log(`  ${label.padEnd(10)} ${email.padEnd(18)} ${password}`);
  }
}

seedTestAccounts();
