import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel, Timestamp } from 'firebase/firestore';

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../../dev/emulatorConfig';
import { SEED_PROFILE } from '../../dev/seedAccount';

const INSTANT = Timestamp.fromMillis(1_800_000_000_000);

export const RECORD_ID = 'self';

/** A document with only the required fields, for each collection that its owner may write. */
export const VALID_RECORDS = {
  profiles: SEED_PROFILE,
  castings: { createdAt: INSTANT, lines: [7, 8, 7, 8, 7, 8], primary: 63 },
  readings: { kind: 'name', input: '林美', status: 'done', createdAt: INSTANT },
  lessonProgress: { lessonId: RECORD_ID, completedAt: INSTANT },
  homes: { name: 'Flat', buildYear: 2010, period: 8, facingDegrees: 172.5 },
};

export function createRecord(collectionName: string, fields = {}) {
  return { ...VALID_RECORDS[collectionName], updatedAt: serverTimestamp(), ...fields };
}

export function createDeletionMarker() {
  return { deletedAt: serverTimestamp(), updatedAt: serverTimestamp() };
}

/** Registers the Jest hooks of a rules suite. Each test gets a new owner uid. */
export function setUpRulesEnvironment() {
  let environment;
  let ownerUid;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `${EMULATOR_PROJECT_ID}-rules`,
      firestore: {
        host: EMULATOR_HOST,
        port: EMULATOR_PORTS.firestore,
        rules: readFileSync(join(__dirname, '../../firestore.rules'), 'utf8'),
      },
    });
  });
  beforeEach(() => {
    ownerUid = randomUUID();
  });
  afterAll(() => environment.cleanup());

  const resolvePath = (path: string) => path.replace('{uid}', ownerUid);
  const getDatabase = (client: string) => {
    const uid = { owner: ownerUid, 'another user': 'another-user' }[client];
    return (
      uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()
    ).firestore();
  };
  return {
    getDatabase,
    resolvePath,
    /** client is 'owner', 'another user' or 'a signed-out client'. path may contain {uid}. */
    getRef: (client: string, path: string) => doc(getDatabase(client), resolvePath(path)),
    seedDocument: (path: string, fields: object) =>
      environment.withSecurityRulesDisabled(context =>
        setDoc(doc(context.firestore(), resolvePath(path)), fields),
      ),
  };
}
