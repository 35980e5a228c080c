import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

const FUNCTIONS_REGION = 'us-central1';

export type FirebaseClients = {
  app: FirebaseApp;
  auth: Auth;
  /** The lite client has no cache and rejects when offline, which the outbox relies on. */
  firestore: Firestore;
  functions: Functions;
};

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // Firestore would log each failed request with its body, which can hold birth data.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
