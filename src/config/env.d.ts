/** The variables of .env, inlined at bundle time by react-native-dotenv. */
declare module '@env' {
  export const FIREBASE_API_KEY: string | undefined;
  export const FIREBASE_PROJECT_ID: string | undefined;
  export const FIREBASE_APP_ID: string | undefined;
  export const GOOGLE_WEB_CLIENT_ID: string | undefined;
  export const GOOGLE_IOS_CLIENT_ID: string | undefined;
  export const DEV_HOST: string | undefined;
}
