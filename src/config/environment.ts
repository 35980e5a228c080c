import {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  GOOGLE_IOS_CLIENT_ID,
  GOOGLE_WEB_CLIENT_ID,
} from '@env';
import type { FirebaseOptions } from 'firebase/app';
import { requireVariable } from './requireVariable';

export const GOOGLE_CLIENT_IDS = {
  googleWebClientId: GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: GOOGLE_IOS_CLIENT_ID,
};

/** Throws when the bundle was built without a Firebase configuration. */
export function getFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable('FIREBASE_API_KEY', FIREBASE_API_KEY),
    projectId: requireVariable('FIREBASE_PROJECT_ID', FIREBASE_PROJECT_ID),
    appId: requireVariable('FIREBASE_APP_ID', FIREBASE_APP_ID),
  };
}
