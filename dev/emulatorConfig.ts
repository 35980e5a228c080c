/** A demo- project ID keeps every Firebase SDK away from production services. */
export const EMULATOR_PROJECT_ID = 'demo-jiazi';
export const EMULATOR_HOST = '127.0.0.1';

/** firebase.dev.json has the same ports. */
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
