import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../src/services/firebase/clients';
import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from './emulatorConfig';

/** The emulators accept any API key. */
export const EMULATOR_FIREBASE_OPTIONS = { apiKey: 'emulator', projectId: EMULATOR_PROJECT_ID };

export function connectToEmulators(clients: FirebaseClients, host: string = EMULATOR_HOST): void {
  connectAuthEmulator(clients.auth, `http://${host}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, EMULATOR_PORTS.functions);
}
