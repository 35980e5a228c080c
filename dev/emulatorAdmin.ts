import { getApps, initializeApp } from 'firebase-admin/app';

import { getUserCollection, getUserRef } from '../functions/src/documents';
import type { UserDocument } from '../functions/src/documents';
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorConfig';

type LedgerSummary = { pointBalance: number; ledgerSum: number; entryCount: number };

/** Initialises the default firebase-admin app against the emulators. Idempotent. */
export function connectAdminToEmulators(): void {
  Object.assign(process.env, {
    FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  if (getApps().length === 0) {
    initializeApp({ projectId: EMULATOR_PROJECT_ID });
  }
}

export async function readUserDocument(uid: string): Promise<UserDocument> {
  return (await getUserRef(uid).get()).data() as UserDocument;
}

export async function readLedgerSummary(uid: string): Promise<LedgerSummary> {
  const { pointBalance } = await readUserDocument(uid);
  const { docs } = await getUserCollection(uid, 'pointEntries').get();
  const ledgerSum = docs.reduce((sum, entry) => sum + entry.get('delta'), 0);
  return { pointBalance, ledgerSum, entryCount: docs.length };
}
